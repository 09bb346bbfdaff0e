import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '@/hooks/use-dependencies';
import { useIsForeground } from '@/hooks/use-device-state';

interface AlertsPermission {
  /** Alerts are off because the system refused them, not because the driver turned them off. */
  isDenied: boolean;
  /** Turning alerts on asks for permission first. */
  setAlertsOn: (isOn: boolean) => Promise<void>;
}

/** Keeps the alerts setting, `isOn`, from being on without the system's permission. */
export function useAlertsPermission(
  isOn: boolean,
  onChange: (isOn: boolean) => void,
): AlertsPermission {
  const { notifier } = useServices();
  const isForeground = useIsForeground();
  const [isDenied, setIsDenied] = useState(false);

  const handlePermission = useEffectEvent((hasPermission: boolean) => {
    if (hasPermission) {
      setIsDenied(false);
    } else if (isOn) {
      setIsDenied(true);
      onChange(false);
    }
  });

  // The permission can be revoked or granted in Settings while the app is in the background.
  useEffect(() => {
    if (!isForeground) return;
    void notifier.hasPermission().then((hasPermission) => handlePermission(hasPermission));
  }, [isForeground, notifier]);

  async function setAlertsOn(isRequested: boolean) {
    const isAllowed = isRequested && (await notifier.requestPermission());
    setIsDenied(isRequested && !isAllowed);
    onChange(isAllowed);
  }

  return { isDenied, setAlertsOn };
}
