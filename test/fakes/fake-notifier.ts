import type { NotificationText, Notifier } from '@/services/types';

import { Emitter } from './emitter';

export class FakeNotifier implements Notifier {
  isPermitted = true;
  readonly notifications: ({ zoneId: string } & NotificationText)[] = [];
  readonly taps = new Emitter<string>();

  hasPermission = async () => this.isPermitted;
  requestPermission = async () => this.isPermitted;
  watchTaps = this.taps.subscribe;

  notify = async (zoneId: string, text: NotificationText) => {
    this.notifications.push({ zoneId, ...text });
  };
}
