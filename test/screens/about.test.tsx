import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { FakeDevice } from '@test/fakes/fake-device';
import { createDevice, launchApp, pressControl, renderApp, restartApp } from '@test/render-app';

const ANALYTICS_LABEL = 'Anonymous usage analytics';

function getAnalyticsBodies(device: FakeDevice) {
  return device.server.getRequests('analytics').map(({ body }) => body);
}

describe('the About page', () => {
  it.each([
    /covers the Batignolles neighbourhood/,
    /parking meters always take precedence/,
    /never stored, shared or sold/,
    /go to our server to compute routes/,
  ])('states %s', async (statement) => {
    await renderApp();

    await pressControl('About');

    expect(screen.getByText(statement)).toBeOnTheScreen();
  });

  it("links to OpenStreetMap's licence", async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValueOnce(true);
    await renderApp();
    await pressControl('About');

    await pressControl('© OpenStreetMap contributors', 'link');

    expect(openUrl).toHaveBeenLastCalledWith('https://www.openstreetmap.org/copyright');
  });

  it('shows the address of a link that cannot be opened', async () => {
    jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('No browser'));
    await renderApp();
    await pressControl('About');

    await pressControl('Ville de Paris', 'link');

    expect(screen.getByText('Couldn’t open https://opendata.paris.fr')).toBeOnTheScreen();
  });
});

describe('analytics', () => {
  it('send nothing while they are off', async () => {
    const device = await renderApp({ preferences: { analyticsOn: false } });

    await pressControl('Go');

    expect(getAnalyticsBodies(device)).toEqual([]);
  });

  it("send an event's name and nothing else once the driver opts in", async () => {
    const device = await renderApp({ preferences: { analyticsOn: false } });
    await pressControl('About');
    await pressControl(ANALYTICS_LABEL, 'switch');

    await restartApp(device);

    expect(getAnalyticsBodies(device)).toEqual([{ events: [{ eventName: 'appOpened' }] }]);
  });

  it('stop as soon as the driver opts out', async () => {
    const device = await renderApp({ preferences: { analyticsOn: true } });
    const bodiesBeforeOptOut = getAnalyticsBodies(device);
    await pressControl('About');
    await pressControl(ANALYTICS_LABEL, 'switch');

    await pressControl('Map');
    await pressControl('Go');

    expect(getAnalyticsBodies(device)).toEqual(bodiesBeforeOptOut);
  });

  it('do not affect the app when the request fails', async () => {
    const device = await createDevice({ preferences: { analyticsOn: true } });
    device.server.faults.analytics = 500;

    await launchApp(device);

    expect(getAnalyticsBodies(device)).toHaveLength(1);
    expect(screen.getByRole('button', { name: 'Go' })).toBeEnabled();
  });
});
