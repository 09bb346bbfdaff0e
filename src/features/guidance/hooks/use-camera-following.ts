import { useEffect, useState } from 'react';

/** A driver who has looked around the map should not have to reach for the phone again. */
const RECENTER_DELAY_MS = 15_000;

/** The camera follows the car, except for a while after the driver has moved the map. */
export function useCameraFollowing() {
  const [gestureCount, setGestureCount] = useState(0);

  useEffect(() => {
    if (gestureCount === 0) return;
    const timer = setTimeout(() => setGestureCount(0), RECENTER_DELAY_MS);
    return () => clearTimeout(timer);
  }, [gestureCount]);

  return {
    isFollowingCar: gestureCount === 0,
    pauseFollowing: () => setGestureCount((count) => count + 1),
    resumeFollowing: () => setGestureCount(0),
  };
}
