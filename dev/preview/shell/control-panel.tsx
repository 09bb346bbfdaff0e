import { useState } from 'react';
import { useStore } from 'zustand';

import { createFeedClient } from '../../feed-server/feed-client';
import type { DeviceSettings, PreviewControl } from '../device/types';

const FAST_FIX_INTERVAL_MS = 250;

const SELECT_OPTIONS = {
  locationAccess: {
    undetermined: 'Not asked yet',
    precise: 'Precise',
    approximate: 'Approximate',
    denied: 'Denied',
    blocked: 'Denied for good',
    servicesOff: 'Switched off',
  },
  notificationPermission: { undetermined: 'Not asked yet', granted: 'Allowed', denied: 'Denied' },
} satisfies {
  [Name in 'locationAccess' | 'notificationPermission']: Record<DeviceSettings[Name], string>;
};

async function driveRoute(control: PreviewControl, fixIntervalMs?: number): Promise<void> {
  if (!control.getMapContent()?.route) throw new Error('Tap Go first: there is no route yet.');
  await control.driveRoute({ fixIntervalMs });
}

async function moveCarToMapCenter(control: PreviewControl): Promise<void> {
  const center = control.getMapCenter();
  if (!center) throw new Error('Open the map first.');
  control.moveCar(center);
}

async function takeTargetSpot(control: PreviewControl): Promise<void> {
  const pins = control.getMapContent()?.pins ?? [];
  const target = pins.find(({ image }) => image === 'spot' || image === 'rank1');
  if (!target) throw new Error('The map shows no spot to take.');
  await createFeedClient(control.feedServerUrl).setSpotStatus(target.id, 'taken');
}

export function ControlPanel({ control }: { control: PreviewControl }) {
  const device = useStore(control.device);
  const [errorMessage, setErrorMessage] = useState('');
  const { setState } = control.device;
  const notification = device.notifications.at(-1);

  const renderButton = (label: string, action: () => void | Promise<void>) => (
    <button
      onClick={() => {
        setErrorMessage('');
        action()?.catch((error: Error) => setErrorMessage(error.message));
      }}
    >
      {label}
    </button>
  );

  const renderCheckbox = (
    label: string,
    isChecked: boolean,
    onChange: (isChecked: boolean) => void,
  ) => (
    <label>
      {label}
      <input
        type="checkbox"
        checked={isChecked}
        onChange={(event) => onChange(event.target.checked)}
      />
    </label>
  );

  const renderSelect = (label: string, name: keyof typeof SELECT_OPTIONS) => (
    <label>
      {label}
      <select value={device[name]} onChange={(event) => setState({ [name]: event.target.value })}>
        {Object.entries(SELECT_OPTIONS[name]).map(([value, text]) => (
          <option key={value} value={value}>
            {text}
          </option>
        ))}
      </select>
    </label>
  );

  return (
    <>
      <h1>Créneau preview</h1>

      <section>
        <h2>Street</h2>
        <div className="button-row">
          {renderButton('Drive', () => driveRoute(control))}
          {renderButton('Drive 4×', () => driveRoute(control, FAST_FIX_INTERVAL_MS))}
          {renderButton('Stop', () => control.stopDriving())}
        </div>
        {renderButton('Place the car at the map’s centre', () => moveCarToMapCenter(control))}
        {renderButton('Take the target spot', () => takeTargetSpot(control))}
        {errorMessage && <p role="alert">{errorMessage}</p>}
      </section>

      <section>
        <h2>Phone</h2>
        {renderCheckbox('Offline', !device.isOnline, (isOffline) =>
          setState({ isOnline: !isOffline }),
        )}
        {renderCheckbox('In the background', !device.isForeground, (isBackground) =>
          setState({ isForeground: !isBackground }),
        )}
        {renderCheckbox('200% text', device.textScale > 1, (isLarge) =>
          setState({ textScale: isLarge ? 2 : 1 }),
        )}
        {renderSelect('Location', 'locationAccess')}
        {renderSelect('Notifications', 'notificationPermission')}
      </section>

      <section>
        <h2>Last heard</h2>
        <p>{device.utterances.at(-1)?.text ?? 'Spoken guidance and notifications appear here.'}</p>
        {notification &&
          renderButton(`${notification.title}: ${notification.body}`, () =>
            control.tapNotification(notification.zoneId),
          )}
      </section>
    </>
  );
}
