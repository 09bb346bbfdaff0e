import { screen } from '@testing-library/react-native';

import { useTripStore } from '@/features/map/store';
import { buildPosition, buildSpot } from '@test/builders';
import { advanceTime, applyChange, getMapProps, pressControl } from '@test/render-app';
import {
  getSpokenTexts,
  getTargetSpotId,
  moveNorth,
  queryButton,
  renderGuidance,
  THREE_SPOTS,
} from '@test/render-guidance';

const PROMPT = 'Spot just taken — go to alternative?';
const NO_CANDIDATE = 'No fitting spot nearby — widen filters or try later';

async function renderTakenTarget() {
  const device = await renderGuidance({ feed: { spots: THREE_SPOTS } });
  device.server.updateSpot('spot-1', { status: 'taken' });
  await advanceTime(5_000);
  return device;
}

describe('a taken target', () => {
  it('prompts within one poll, with a toast, a haptic and the voice', async () => {
    const device = await renderTakenTarget();

    expect(screen.getByRole('heading', { name: PROMPT })).toBeOnTheScreen();
    expect(screen.getByText('Spot just taken')).toBeOnTheScreen();
    expect(device.services.haptics.playWarning).toHaveBeenCalledTimes(1);
    expect(getSpokenTexts(device)).toContain(PROMPT);
  });

  it('is replaced when the driver accepts', async () => {
    await renderTakenTarget();

    await pressControl('Go to alternative');

    expect(getTargetSpotId()).toBe('spot-2');
    expect(screen.queryByText(PROMPT)).toBeNull();
  });

  it('does not prompt again once declined', async () => {
    await renderTakenTarget();

    await pressControl('Keep going');
    await advanceTime(30_000);

    expect(screen.queryByText(PROMPT)).toBeNull();
    expect(screen.getByText('Taken')).toBeOnTheScreen();
  });

  it('stays taken when the network drops before the feed has caught up', async () => {
    const device = await renderTakenTarget();

    await applyChange(() => device.setOnline(false));
    await advanceTime(10_000);

    expect(screen.getByText(PROMPT)).toBeOnTheScreen();
  });

  it('includes one that disappears from the feed', async () => {
    const { server } = await renderGuidance({ feed: { spots: THREE_SPOTS } });

    server.feed.spots = THREE_SPOTS.slice(1);
    await advanceTime(5_000);

    expect(screen.getByText(PROMPT)).toBeOnTheScreen();
  });

  it('still lets the driver cancel', async () => {
    await renderTakenTarget();

    await pressControl('Cancel trip');

    expect(queryButton('Go')).toBeOnTheScreen();
  });

  it('silences the cues about the spot while the prompt is open', async () => {
    const device = await renderTakenTarget();

    await moveNorth(device, 260);

    expect(getSpokenTexts(device).at(-1)).toBe(PROMPT);
  });

  it('is shown as taken when there is no alternative to it', async () => {
    const { server } = await renderGuidance();
    server.updateSpot('spot-1', { status: 'taken' });
    await advanceTime(5_000);

    await pressControl('Go to alternative');

    expect(screen.getByText(NO_CANDIDATE)).toBeOnTheScreen();
    expect(screen.getByText('Taken')).toBeOnTheScreen();
  });

  it('also offers "I parked" at the spot', async () => {
    const device = await renderTakenTarget();
    expect(queryButton('I parked')).toBeNull();

    await moveNorth(device, 295);

    expect(screen.getByText(PROMPT)).toBeOnTheScreen();
    expect(queryButton('I parked')).toBeOnTheScreen();
  });
});

describe('"Alternative"', () => {
  it('routes to the next best spot in one tap', async () => {
    await renderGuidance({ feed: { spots: THREE_SPOTS } });

    await pressControl('Alternative');

    expect(getMapProps().route?.at(-1)?.[0]).toBeCloseTo(THREE_SPOTS[1].lat, 5);
  });

  it('never returns to an earlier target', async () => {
    await renderGuidance({ feed: { spots: THREE_SPOTS } });

    await pressControl('Alternative');
    await pressControl('Alternative');
    await pressControl('Alternative');

    expect(getTargetSpotId()).toBe('spot-3');
    expect(screen.getByText(NO_CANDIDATE)).toBeOnTheScreen();
  });

  it('gives way to the arrival card after finding nothing', async () => {
    const device = await renderGuidance();
    await pressControl('Alternative');

    await moveNorth(device, 270);

    expect(screen.getByText('Spot on your RIGHT side')).toBeOnTheScreen();
  });

  it('ranks by the drive, not the straight line', async () => {
    const { server } = await renderGuidance({ feed: { spots: THREE_SPOTS } });
    server.distances = { 'spot-2': 1200 };

    await pressControl('Alternative');

    expect(getTargetSpotId()).toBe('spot-3');
  });

  it('skips a spot that no car can reach', async () => {
    const { server } = await renderGuidance({ feed: { spots: THREE_SPOTS } });
    server.distances = { 'spot-2': null };

    await pressControl('Alternative');

    expect(getTargetSpotId()).toBe('spot-3');
  });

  it('adds the walk to the destination', async () => {
    const spots = [
      THREE_SPOTS[0],
      THREE_SPOTS[1],
      buildSpot({ id: 'behind', ...buildPosition(-350, 4) }),
    ];
    const destination = { label: 'Office', address: 'Office', ...buildPosition(320, 0) };
    await renderGuidance({ feed: { spots } }, () => useTripStore.setState({ destination }));

    await pressControl('Alternative');

    expect(getTargetSpotId()).toBe('spot-2');
  });

  it('sends the heading that the car had before it stopped', async () => {
    const device = await renderGuidance({ feed: { spots: THREE_SPOTS } });
    await moveNorth(device, 100);
    await applyChange(() => device.location.moveTo({ ...buildPosition(100), headingDegrees: 200 }));

    await pressControl('Alternative');

    expect(device.server.getRequests('distances').at(-1)?.body).toMatchObject({
      headingDegrees: 0,
    });
  });

  it('falls back to straight lines within two seconds when distances hang', async () => {
    const { server } = await renderGuidance({ feed: { spots: THREE_SPOTS } });
    server.faults.distances = 'hang';

    await pressControl('Alternative');
    await advanceTime(1_900);

    expect(getTargetSpotId()).toBe('spot-2');
  });

  it('acts once on a double tap', async () => {
    const { server } = await renderGuidance({ feed: { spots: THREE_SPOTS } });
    server.faults.distances = 'hang';
    const requestCount = server.getRequests('distances').length;

    await pressControl('Alternative');
    await pressControl('Alternative');

    expect(server.getRequests('distances')).toHaveLength(requestCount + 1);
  });

  it('uses the filters that the driver widens through the shortcut', async () => {
    const spots = [THREE_SPOTS[0], { ...THREE_SPOTS[1], type: 'delivery' as const }];
    await renderGuidance({ feed: { spots } });
    await pressControl('Alternative');

    await pressControl('Preferences');
    await pressControl(/Deliveries/, 'checkbox');
    await pressControl('Back');
    await pressControl('Alternative');

    expect(getTargetSpotId()).toBe('spot-2');
  });
});
