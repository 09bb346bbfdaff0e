import { screen } from '@testing-library/react-native';

import { buildSpot } from '@test/builders';
import { advanceTime, applyChange, getMapProps, pressControl, renderApp } from '@test/render-app';

async function renderDetail(options?) {
  const device = await renderApp(options);
  await pressControl(/Suggestion 1/);
  return device;
}

describe('spot detail', () => {
  it('shows the street, side, type, size, age and notice', async () => {
    await renderDetail();

    expect(screen.getByRole('heading', { name: 'Rue Nollet' })).toBeOnTheScreen();
    for (const text of [
      'Even-numbered side',
      'On your right',
      'Standard',
      'Utility van',
      /s ago$/,
      /take precedence/,
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('gives only the numbering when no route is available', async () => {
    const { server } = await renderApp();
    server.faults.route = 500;

    await pressControl('Spot on Rue Nollet');

    expect(screen.getByText('Even numbers')).toBeOnTheScreen();
  });

  it('states that a permit cannot be verified', async () => {
    await renderDetail({
      preferences: { spotTypes: ['disabled'] },
      feed: { spots: [buildSpot({ type: 'disabled' })] },
    });

    expect(screen.getByText(/can’t verify your permit/)).toBeOnTheScreen();
  });

  it('disables "Guide me" once the spot is taken', async () => {
    const { server } = await renderDetail();

    server.updateSpot('spot-1', { status: 'taken' });
    await advanceTime(16_000);

    expect(screen.getByText(/just been taken/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Guide me' })).toBeDisabled();
  });

  it('disables "Guide me" offline', async () => {
    const device = await renderDetail();

    await applyChange(() => device.setOnline(false));

    expect(screen.getByRole('button', { name: 'Guide me' })).toBeDisabled();
  });

  it('returns to the suggestions', async () => {
    await renderDetail();

    await pressControl('Back');

    expect(screen.getByRole('button', { name: 'Go' })).toBeOnTheScreen();
  });

  it('opens on the most probable spot of a tapped street', async () => {
    const spots = [
      buildSpot({ id: 'low', probability: 0.4 }),
      buildSpot({ id: 'high', probability: 0.9 }),
    ];
    await renderApp({ feed: { spots } });

    await applyChange(() => getMapProps().onSegmentPress('segment-1'));

    expect(getMapProps().pins).toMatchObject([{ id: 'high', image: 'spot' }]);
  });
});
