import { useEffect, useRef, useState } from 'react';

import { ControlPanel } from './control-panel';
import type { PreviewControl } from '../device/types';
import './desktop.css';

/** The frame defines a new `window.preview` each time it reloads. */
const CONTROL_POLL_INTERVAL_MS = 250;

/** The app in a phone-sized frame, with the control panel beside it. */
export function Desktop() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [control, setControl] = useState<PreviewControl>();

  useEffect(() => {
    const interval = setInterval(
      () => setControl(frameRef.current?.contentWindow?.preview),
      CONTROL_POLL_INTERVAL_MS,
    );
    return () => clearInterval(interval);
  }, []);

  return (
    <main className="desktop">
      <iframe ref={frameRef} title="Créneau" src="/" />
      <aside className="panel">{control && <ControlPanel control={control} />}</aside>
    </main>
  );
}
