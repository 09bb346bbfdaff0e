import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { Unsubscribe } from './types';

const KEEP_AWAKE_TAG = 'guidance';

/** Both calls reject on Android once the activity is destroyed, when no screen is left to lock. */
function ignoreMissingActivity(): void {}

export function keepScreenAwake(): Unsubscribe {
  activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(ignoreMissingActivity);
  return () => {
    deactivateKeepAwake(KEEP_AWAKE_TAG).catch(ignoreMissingActivity);
  };
}
