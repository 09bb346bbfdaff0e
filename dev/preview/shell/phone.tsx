import { useEffect, useState } from 'react';

import { App } from '@/app';
import type { Services } from '@/services/types';

import { SystemBars } from './system-bars';
import { startDevice } from '../device/start-device';

/** The real app on the simulated phone, filling the window. */
export function Phone() {
  const [services, setServices] = useState<Services>();

  useEffect(() => {
    void startDevice().then(setServices);
  }, []);

  return (
    services && (
      <>
        <App services={services} />
        <SystemBars />
      </>
    )
  );
}
