import type { Feed } from './feed';

const STALE_AFTER_MS = 120_000;

/**
 * Estimates the server's clock from the time elapsed since a response, so that an offset in the
 * device's clock has no effect. If that clock was set back since, the jump counts as elapsed time:
 * data must never look fresher than it is.
 */
export function getServerNowMs(
  { serverTimeMs, receivedAtMs }: Pick<Feed, 'serverTimeMs' | 'receivedAtMs'>,
  deviceNowMs: number,
): number {
  return serverTimeMs + Math.abs(deviceNowMs - receivedAtMs);
}

export function isStale(confirmedAtMs: number, serverNowMs: number): boolean {
  return serverNowMs - confirmedAtMs > STALE_AFTER_MS;
}

/** Returns when the source last confirmed any segment. */
export function getLastConfirmationMs(feed: Feed): number {
  let lastConfirmationMs = 0;
  for (const segment of feed.segments.values()) {
    lastConfirmationMs = Math.max(lastConfirmationMs, Date.parse(segment.updatedAt));
  }
  return lastConfirmationMs;
}
