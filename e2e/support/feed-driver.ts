import { isDeepStrictEqual } from 'node:util';

import type { Fault } from '../../dev/feed-server/feed-server';
import {
  fetchSnapshot,
  type Snapshot,
  type SpotRecord,
  type SpotStatus,
} from '../../dev/feed-server/snapshot';
import { waitForIngest } from '../../dev/stack/api-server';
import type { TestStack } from '../../dev/stack/test-stack';

/** Changes what upstream reports. Each change of data resolves once the API serves it. */
export class FeedDriver {
  /** The dataset as it is at the start of every test. */
  readonly snapshot: Snapshot;

  constructor(private readonly stack: TestStack) {
    this.snapshot = stack.snapshot;
  }

  async setSnapshot(snapshot: Snapshot): Promise<void> {
    await this.stack.feedClient.setSnapshot(snapshot);
    await waitForIngest(this.stack.api);
  }

  /** Keeps the dataset's zones and segments, and replaces its spots. */
  async setSpots(spots: SpotRecord[]): Promise<void> {
    await this.setSnapshot({ ...this.snapshot, spots });
  }

  /** With `isAwaited` false, resolves as soon as upstream has changed. */
  async setSpotStatus(
    spotId: string,
    status: SpotStatus,
    { isAwaited = true } = {},
  ): Promise<void> {
    await this.stack.feedClient.setSpotStatus(spotId, status);
    if (isAwaited) await waitForIngest(this.stack.api);
  }

  /** Makes upstream fail or stall; the API keeps serving its last snapshot. */
  async setFault(fault: Fault): Promise<void> {
    await this.stack.feedClient.setFault(fault);
  }

  /** Undoes every change, including one made through the preview's panel. */
  async reset(): Promise<void> {
    await this.setFault({});
    const upstreamSnapshot = await fetchSnapshot(this.stack.feedServerUrl);
    if (!isDeepStrictEqual(upstreamSnapshot, this.snapshot)) await this.setSnapshot(this.snapshot);
  }
}
