import type { BrowserContextOptions } from '@playwright/test';

export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };
export const WIDE_PHONE_VIEWPORT = { width: 430, height: 932 };

/** Software WebGL, so that the map is drawn the same way with or without a GPU. */
export const BROWSER_ARGUMENTS = ['--use-angle=swiftshader', '--enable-unsafe-swiftshader'];

export const BROWSER_CONTEXT_OPTIONS = {
  viewport: PHONE_VIEWPORT,
  locale: 'en-GB',
  timezoneId: 'Europe/Paris',
  colorScheme: 'light',
  // Sheets and the camera jump to their final position, so no test waits for an animation.
  reducedMotion: 'reduce',
} satisfies BrowserContextOptions;
