export const COOLDOWN_MS = 10 * 60_000;

export interface AlertLogEntry {
  zoneId: string;
  firedAt: Date;
}

/**
 * Returns 0 once the cooldown has ended. An entry from the future, after the device's clock was
 * set back, has ended too: it would otherwise silence its zone for as long as the clock's jump.
 */
export function getRemainingCooldownMs({ firedAt }: AlertLogEntry, nowMs: number): number {
  const elapsedMs = nowMs - firedAt.getTime();
  return elapsedMs < 0 ? 0 : Math.max(0, COOLDOWN_MS - elapsedMs);
}
