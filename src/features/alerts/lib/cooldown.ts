const COOLDOWN_MS = 10 * 60_000;

export interface AlertLogEntry {
  zoneId: string;
  firedAt: Date;
}

/**
 * Returns 0 once the cooldown has ended. So has one that starts far in the future, after the
 * device's clock was set back: it would otherwise silence its zone for the length of the jump.
 */
export function getRemainingCooldownMs({ firedAt }: AlertLogEntry, nowMs: number): number {
  const elapsedMs = nowMs - firedAt.getTime();
  return Math.abs(elapsedMs) >= COOLDOWN_MS ? 0 : COOLDOWN_MS - elapsedMs;
}
