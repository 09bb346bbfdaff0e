import type { LocationAccess, LocationProvider, PositionFix } from '@/services/types';
import { buildFix } from '@test/builders';

import { Emitter } from './emitter';

export class FakeLocation implements LocationProvider {
  access: LocationAccess = 'precise';
  /** The driver's answer to the system prompt. */
  promptResult: LocationAccess = 'precise';
  fix: PositionFix | null = buildFix();
  private readonly fixes = new Emitter<PositionFix>();

  get isWatching() {
    return this.fixes.listenerCount > 0;
  }

  getAccess = async () => this.access;
  requestAccess = async () => (this.access = this.promptResult);

  watchPosition = (listener: (fix: PositionFix) => void) => {
    if (this.fix) listener(this.fix);
    return this.fixes.subscribe(listener);
  };

  moveTo(overrides: Partial<PositionFix>) {
    this.fix = buildFix(overrides);
    this.fixes.emit(this.fix);
  }
}
