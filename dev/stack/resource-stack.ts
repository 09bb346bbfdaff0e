/** Releases resources in the reverse of the order in which they were acquired. */
export class ResourceStack {
  private readonly releaseFunctions: (() => Promise<void>)[] = [];

  defer(release: () => Promise<void>): void {
    this.releaseFunctions.push(release);
  }

  add<Resource extends { stop(): Promise<void> }>(resource: Resource): Resource {
    this.defer(() => resource.stop());
    return resource;
  }

  async releaseAll(): Promise<void> {
    for (const release of this.releaseFunctions.splice(0).reverse()) await release();
  }
}
