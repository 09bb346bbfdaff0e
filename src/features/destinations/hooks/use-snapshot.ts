import { useState } from 'react';

/** Returns the first defined `value` since `key` last changed, and ignores later ones. */
export function useSnapshot<Value>(value: Value | undefined, key: string): Value | undefined {
  const [snapshot, setSnapshot] = useState({ key, value });
  if (snapshot.key === key && snapshot.value !== undefined) return snapshot.value;

  if (value !== undefined) setSnapshot({ key, value });
  return value;
}
