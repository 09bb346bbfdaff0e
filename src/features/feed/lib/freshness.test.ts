import { NOW_MS } from '@test/builders';

import { getServerNowMs } from './freshness';

describe('getServerNowMs', () => {
  it("ignores an offset in the device's clock", () => {
    const receivedAtMs = NOW_MS + 86_400_000;

    const serverNowMs = getServerNowMs(
      { serverTimeMs: NOW_MS, receivedAtMs },
      receivedAtMs + 8_000,
    );

    expect(serverNowMs).toBe(NOW_MS + 8_000);
  });

  it("does not make data fresher when the device's clock is set back", () => {
    const response = { serverTimeMs: NOW_MS, receivedAtMs: NOW_MS };

    expect(getServerNowMs(response, NOW_MS - 3_600_000)).toBeGreaterThan(NOW_MS);
  });
});
