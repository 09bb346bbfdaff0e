import { test as baseTest, expect } from '@playwright/test';

import { AppDriver } from './app-driver';
import { ConsoleMonitor } from './console-monitor';
import { FeedDriver } from './feed-driver';
import {
  getDataDirectory,
  startPreviewStack,
  type DatasetName,
  type PreviewStack,
} from './preview-stack';
import { saveScreenshots } from './screenshots';

const STACK_TIMEOUT_MS = 120_000;

export type StackOptions = { dataset: DatasetName };

type TestFixtures = {
  app: AppDriver;
  feed: FeedDriver;
  consoleMonitor: ConsoleMonitor;
  saveScreenshots: (stateName: string) => Promise<void>;
};

export const test = baseTest.extend<TestFixtures, StackOptions & { stack: PreviewStack }>({
  dataset: ['sample', { scope: 'worker', option: true }],

  stack: [
    async ({ dataset }, provide) => {
      const dataDirectory = getDataDirectory(dataset);
      baseTest.skip(dataset !== 'sample' && !dataDirectory, 'TEST_DATA_DIRECTORY is not set.');
      const stack = await startPreviewStack(dataDirectory);
      await provide(stack);
      await stack.stop();
    },
    { scope: 'worker', timeout: STACK_TIMEOUT_MS },
  ],

  app: async ({ page, stack }, provide) => provide(await AppDriver.attach(page, stack)),

  feed: [
    async ({ stack }, provide) => {
      const feed = new FeedDriver(stack);
      await provide(feed);
      await feed.reset();
    },
    { auto: true },
  ],

  consoleMonitor: [
    async ({ page }, provide) => {
      const monitor = new ConsoleMonitor(page);
      await provide(monitor);
      expect(monitor.listUnexpectedMessages(), 'console warnings and errors').toEqual([]);
    },
    { auto: true },
  ],

  saveScreenshots: ({ page, app }, provide) =>
    provide((stateName) => saveScreenshots(page, app, stateName)),
});

export { expect };
