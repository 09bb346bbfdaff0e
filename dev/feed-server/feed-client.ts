import type { Fault } from './feed-server';
import type { Snapshot, SpotStatus } from './snapshot';

export type FeedClient = ReturnType<typeof createFeedClient>;

/** Sends control requests to the stand-in feed, from Node or from the preview. */
export function createFeedClient(feedServerUrl: string) {
  async function sendControlRequest(path: string, body: unknown): Promise<void> {
    const response = await fetch(`${feedServerUrl}/control/${path}`, {
      method: 'PUT',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
    if (!response.ok) {
      throw new Error(`PUT /control/${path} returned ${response.status}: ${await response.text()}`);
    }
  }

  return {
    setSpotStatus: (spotId: string, status: SpotStatus) =>
      sendControlRequest(`spots/${encodeURIComponent(spotId)}`, { status }),
    setFault: (fault: Fault) => sendControlRequest('fault', fault),
    setSimulationRunning: (isRunning: boolean) => sendControlRequest('simulation', { isRunning }),
    setSnapshot: (snapshot: Snapshot) => sendControlRequest('snapshot', snapshot),
  };
}
