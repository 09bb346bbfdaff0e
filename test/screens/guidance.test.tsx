import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { i18n } from '@/locales/i18n';
import { buildPosition, buildSpot } from '@test/builders';
import { buildRoute } from '@test/guidance-builders';
import { advanceTime, applyChange, getMapProps, pressControl } from '@test/render-app';
import {
  driveThrough,
  getSpokenTexts,
  moveNorth,
  queryButton,
  renderGuidance,
} from '@test/render-guidance';

describe('on the way', () => {
  it('shows the next maneuver, the time and distance left, and the status', async () => {
    await renderGuidance({}, ({ server }) => {
      server.createRoute = () =>
        buildRoute([
          [0, 0],
          [0, -120],
          [300, -120],
          [300, 0],
        ]);
    });

    expect(screen.getByLabelText('120 m, Turn right onto Rue des Dames')).toBeOnTheScreen();
    expect(screen.getByText('2 min')).toBeOnTheScreen();
    expect(screen.getByText(/^540 m · \d+:\d\d/)).toBeOnTheScreen();
    expect(screen.getByText('Available')).toBeOnTheScreen();
  });

  it('follows the car, heading up', async () => {
    const device = await renderGuidance();

    await moveNorth(device, 100);

    expect(getMapProps().camera).toMatchObject({
      center: { lat: expect.closeTo(buildPosition(100).lat, 5) },
      headingDegrees: expect.closeTo(0),
    });
  });

  it('leaves the camera to a driver who pans, until they recentre', async () => {
    await renderGuidance();

    await applyChange(() => getMapProps().onCameraGesture?.());
    expect(getMapProps().camera).toBeNull();
    await pressControl('Recentre on the car');

    expect(getMapProps().camera).not.toBeNull();
  });

  it('recentres by itself 15 s after the last gesture', async () => {
    await renderGuidance();

    await applyChange(() => getMapProps().onCameraGesture?.());
    await advanceTime(15_000);

    expect(getMapProps().camera).not.toBeNull();
  });

  it('offers "I parked" only from 150 m', async () => {
    const device = await renderGuidance();
    expect(queryButton('I parked')).toBeNull();

    await moveNorth(device, 160);

    expect(queryButton('I parked')).toBeOnTheScreen();
  });

  it('reroutes from the heading of a car that left the route', async () => {
    const device = await renderGuidance();

    await driveThrough(device, [0, 0], [20, 0], [20, 35]);

    const { searchParams } = device.server.getRequests('route').at(-1)!.url;
    expect(Number(searchParams.get('headingDegrees'))).toBeCloseTo(90, 0);
  });
});

describe('the arrival card', () => {
  it('gives the side, type, distance and notice', async () => {
    const device = await renderGuidance();

    await moveNorth(device, 260);

    for (const text of ['Spot on your RIGHT side', 'Standard', '40 m to go', /take precedence/]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('reads LEFT for an east-side spot when southbound', async () => {
    await renderGuidance({ feed: { spots: [buildSpot(buildPosition(-40, 4))] } });

    expect(screen.getByText('Spot on your LEFT side')).toBeOnTheScreen();
  });

  it('gives the house numbers when there is no route', async () => {
    const device = await renderGuidance({}, ({ server }) => (server.faults.route = 500));

    await moveNorth(device, 260);

    expect(screen.getByText('Even-numbered side')).toBeOnTheScreen();
  });

  it('states the condition of a reserved spot', async () => {
    await renderGuidance({
      preferences: { spotTypes: ['delivery'] },
      feed: { spots: [buildSpot({ type: 'delivery', ...buildPosition(40, 4) })] },
    });

    expect(screen.getByText('Deliveries only')).toBeOnTheScreen();
  });

  it('is announced to a screen reader, even when muted', async () => {
    const device = await renderGuidance({ preferences: { voiceOn: false } });
    jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    await moveNorth(device, 260);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Your spot is on the right',
    );
  });
});

describe('voice', () => {
  it('speaks each cue once', async () => {
    const device = await renderGuidance();

    await moveNorth(device, 200);
    await driveThrough(device, [200, 0], [265, 0]);

    expect(getSpokenTexts(device)).toEqual([
      'Continue for 300 metres',
      'In 100 metres, your spot is on the right',
      'Your spot is on the right',
    ]);
  });

  it("speaks the app's language", async () => {
    const device = await renderGuidance();
    await applyChange(() => void i18n.changeLanguage('fr'));

    await moveNorth(device, 260);

    expect(device.services.speech.speak).toHaveBeenLastCalledWith(
      'Votre place est sur la droite',
      'fr-FR',
    );
  });

  it('stops at once and stays silent when muted', async () => {
    const device = await renderGuidance();

    await pressControl('Mute voice guidance');
    await moveNorth(device, 260);

    expect(device.services.speech.stop).toHaveBeenCalled();
    expect(getSpokenTexts(device)).toEqual(['Continue for 300 metres']);
  });
});

describe('without a route', () => {
  it('says that it is computing one', async () => {
    await renderGuidance({}, ({ server }) => (server.faults.route = 'hang'));

    expect(screen.getByText('Finding the best route…')).toBeOnTheScreen();
  });

  it('shows the arrow and the distance after a timeout', async () => {
    await renderGuidance({}, ({ server }) => (server.faults.route = 'hang'));

    await advanceTime(10_000);

    expect(screen.getByLabelText('300 m, In a straight line')).toBeOnTheScreen();
  });

  it('keeps retrying, from the current position, until a route comes', async () => {
    const device = await renderGuidance({}, ({ server }) => (server.faults.route = 500));
    await moveNorth(device, 100);

    device.server.faults = {};
    await advanceTime(5_000);

    expect(screen.getByLabelText('200 m, Arrive at your spot')).toBeOnTheScreen();
  });

  it('asks again after a return from the background', async () => {
    const device = await renderGuidance({}, ({ server }) => (server.faults.route = 'hang'));
    await applyChange(() => device.setForeground(false));
    await advanceTime(30_000);

    device.server.faults = {};
    await applyChange(() => device.setForeground(true));

    expect(screen.getByLabelText('300 m, Arrive at your spot')).toBeOnTheScreen();
  });
});

describe('degraded conditions', () => {
  it('keeps the route offline', async () => {
    const device = await renderGuidance();

    await applyChange(() => device.setOnline(false));
    await moveNorth(device, 100);

    expect(screen.getByText('Offline — availability not live')).toBeOnTheScreen();
    expect(screen.getByLabelText('200 m, Arrive at your spot')).toBeOnTheScreen();
  });

  it('shows the status as unconfirmed once it is stale', async () => {
    const device = await renderGuidance();

    await applyChange(() => device.setOnline(false));
    await advanceTime(130_000);

    expect(screen.getByText('Unconfirmed')).toBeOnTheScreen();
  });

  it('warns of an inaccurate fix', async () => {
    const device = await renderGuidance();

    await applyChange(() => device.location.moveTo({ accuracyMeters: 65 }));

    expect(screen.getByText('Weak GPS signal')).toBeOnTheScreen();
  });

  it('gives no instruction from a cell tower fix', async () => {
    const device = await renderGuidance();

    await applyChange(() => device.location.moveTo({ accuracyMeters: 900 }));

    expect(screen.getByText('Waiting for your position…')).toBeOnTheScreen();
  });

  it('warns when fixes stop coming', async () => {
    await renderGuidance();

    await advanceTime(10_000);

    expect(screen.getByText('Weak GPS signal')).toBeOnTheScreen();
  });

  it('links to Settings when location is revoked', async () => {
    const device = await renderGuidance();
    await applyChange(() => device.setForeground(false));

    device.location.access = 'blocked';
    await applyChange(() => device.setForeground(true));
    await pressControl('Enable location');

    expect(device.services.openSettings).toHaveBeenCalled();
    expect(screen.queryByLabelText(/Arrive at your spot/)).toBeNull();
  });

  it('stops location and polling in the background', async () => {
    const device = await renderGuidance();
    await applyChange(() => device.setForeground(false));
    const pollCount = device.server.getRequests('spots').length;

    await advanceTime(30_000);

    expect(device.location.isWatching).toBe(false);
    expect(device.server.getRequests('spots')).toHaveLength(pollCount);
  });

  it('polls the target at once on return', async () => {
    const device = await renderGuidance();
    await applyChange(() => device.setForeground(false));
    device.server.updateSpot('spot-1', { status: 'taken' });

    await applyChange(() => device.setForeground(true));

    expect(queryButton('Go to alternative')).toBeOnTheScreen();
  });
});
