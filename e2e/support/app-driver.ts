import type { Page } from '@playwright/test';

import type { LatLng } from '@/lib/geometry';

import { completeOnboarding, type OnboardingChoices } from './onboarding';
import type { PreviewStack } from './preview-stack';
import type {
  Car,
  DeviceSettings,
  DeviceState,
  DriveOptions,
  MapContent,
  PreviewOptions,
} from '../../dev/preview/device/types';

/** Twenty times real time. */
const FAST_FIX_INTERVAL_MS = 50;
/** Metro can take this long to build its first bundle. */
const LOAD_TIMEOUT_MS = 120_000;

/**
 * Chromium drops a media query's change event if `matches` is read before the next frame, as any
 * render does. Reading it from a separate query keeps the event, so the app sees each theme change.
 */
function preserveMediaQueryEvents(): void {
  const matchMedia = window.matchMedia.bind(window);
  window.matchMedia = (query) =>
    Object.defineProperty(matchMedia(query), 'matches', {
      get() {
        return matchMedia(query).matches;
      },
    });
}

/** Operates the simulated phone on which the app runs. The screens are operated through `page`. */
export class AppDriver {
  private launchSettings: Partial<DeviceSettings> = {};

  private constructor(
    private readonly page: Page,
    private readonly stack: PreviewStack,
  ) {}

  static async attach(page: Page, stack: PreviewStack): Promise<AppDriver> {
    const driver = new AppDriver(page, stack);
    await page.addInitScript(preserveMediaQueryEvents);
    await page.exposeFunction('getPreviewOptions', (): PreviewOptions => ({
      apiUrl: stack.api.url,
      feedServerUrl: stack.feedServerUrl,
      settings: driver.launchSettings,
    }));
    return driver;
  }

  /** Starts the app. On the first launch of a test it shows onboarding. */
  async launch(settings: Partial<DeviceSettings> = {}): Promise<void> {
    this.launchSettings = settings;
    await this.page.goto(this.stack.previewUrl, { timeout: LOAD_TIMEOUT_MS });
    await this.page.waitForFunction(() => window.preview);
  }

  /** Launches the app and completes onboarding, which leads to the map. */
  async open({
    settings,
    ...choices
  }: OnboardingChoices & { settings?: Partial<DeviceSettings> } = {}): Promise<void> {
    await this.launch(settings);
    await completeOnboarding(this.page, choices);
  }

  /** Quits and launches again. Storage, permissions, the car and connectivity are kept. */
  async restart(settings: Partial<DeviceSettings> = {}): Promise<void> {
    const { car, isOnline, textScale } = await this.getDevice();
    await this.launch({ car, isOnline, textScale, ...settings });
  }

  /** Returns the phone's settings, and what the app has spoken, notified and opened since launch. */
  getDevice(): Promise<DeviceState> {
    return this.page.evaluate(() => window.preview.device.getState());
  }

  async setDevice(settings: Partial<DeviceSettings>): Promise<void> {
    await this.page.evaluate((value) => window.preview.device.setState(value), settings);
  }

  /** Reports a fix at once. By default the car is stationary, with no heading. */
  async moveCar(position: LatLng & Partial<Car>): Promise<void> {
    await this.page.evaluate((value) => window.preview.moveCar(value), position);
  }

  /** Waits for a route on the map, drives along it, and resolves when the car stops. */
  async driveRoute(options: DriveOptions = {}): Promise<void> {
    await this.page.waitForFunction(() => window.preview.getMapContent()?.route);
    await this.page.evaluate((value) => window.preview.driveRoute(value), {
      fixIntervalMs: FAST_FIX_INTERVAL_MS,
      ...options,
    });
  }

  /** Returns what the topmost map is asked to draw. */
  async getMapContent(): Promise<MapContent> {
    await this.page.waitForFunction(() => window.preview.getMapContent());
    return this.page.evaluate(() => window.preview.getMapContent()!);
  }

  async tapNotification(zoneId: string): Promise<void> {
    await this.page.evaluate((id) => window.preview.tapNotification(id), zoneId);
  }

  /** Changes the system language while the app runs. */
  async setSystemLanguage(languageTag: string): Promise<void> {
    await this.page.evaluate((tag) => {
      Object.defineProperty(navigator, 'languages', { value: [tag], configurable: true });
      window.dispatchEvent(new Event('languagechange'));
    }, languageTag);
  }
}
