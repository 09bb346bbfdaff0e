import { expect, type Page } from '@playwright/test';
import path from 'node:path';

import { findAccessibilityViolations } from './accessibility';
import type { AppDriver } from './app-driver';
import { PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT, WIDE_PHONE_VIEWPORT } from './browser';
import { ROOT_DIRECTORY } from '../../dev/stack/paths';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
/** The layout counts as final after this long without a DOM change. */
const QUIET_PERIOD_MS = 250;
/** A spinner never stops changing the DOM. */
const SETTLE_TIMEOUT_MS = 2500;
/** The eight variants of one theme side by side. */
const OVERVIEW_WIDTH_PX = 3200;

const LAYOUTS = [
  { layoutName: 'regular', viewport: PHONE_VIEWPORT, textScale: 1 },
  { layoutName: 'small', viewport: SMALL_PHONE_VIEWPORT, textScale: 1 },
  { layoutName: 'wide', viewport: WIDE_PHONE_VIEWPORT, textScale: 1 },
  { layoutName: 'large-text', viewport: PHONE_VIEWPORT, textScale: 2 },
];
const LANGUAGE_TAGS = { en: 'en-GB', fr: 'fr-FR' };

/** The first variant is the one in which every test runs. */
const VARIANTS = (['light', 'dark'] as const).flatMap((colorScheme) =>
  LAYOUTS.flatMap((layout) =>
    Object.entries(LANGUAGE_TAGS).map(([language, languageTag]) => ({
      ...layout,
      colorScheme,
      languageTag,
      name: `${colorScheme}-${language}-${layout.layoutName}`,
    })),
  ),
);

type Variant = (typeof VARIANTS)[number];
type Screenshot = { variant: Variant; image: Buffer };

async function waitForQuietPage(page: Page): Promise<void> {
  await page.evaluate(
    ([quietPeriodMs, timeoutMs]) =>
      new Promise<void>((resolve) => {
        let quietTimeout = setTimeout(resolve, quietPeriodMs);
        const observer = new MutationObserver(() => {
          clearTimeout(quietTimeout);
          quietTimeout = setTimeout(resolve, quietPeriodMs);
        });
        observer.observe(document.body, { subtree: true, childList: true, attributes: true });
        setTimeout(() => observer.disconnect(), timeoutMs);
      }),
    [QUIET_PERIOD_MS, SETTLE_TIMEOUT_MS],
  );
  await page.waitForFunction(() => window.preview.isMapIdle());
}

async function applyVariant(page: Page, app: AppDriver, variant: Variant): Promise<void> {
  await page.emulateMedia({ colorScheme: variant.colorScheme });
  await page.setViewportSize(variant.viewport);
  await app.setSystemLanguage(variant.languageTag);
  await app.setDevice({ textScale: variant.textScale });
  await waitForQuietPage(page);
}

async function saveOverview(page: Page, screenshots: Screenshot[], file: string): Promise<void> {
  const figures = screenshots.map(
    ({ variant, image }) => `
      <figure style="margin: 0">
        <figcaption>${variant.name}</figcaption>
        <img width="${variant.viewport.width}" src="data:image/png;base64,${image.toString('base64')}">
      </figure>`,
  );
  const browser = page.context().browser()!;
  const overviewPage = await browser.newPage({
    viewport: { width: OVERVIEW_WIDTH_PX, height: 1 },
    deviceScaleFactor: 1,
  });
  await overviewPage.setContent(`
    <main style="display: inline-flex; flex-wrap: wrap; gap: 12px; background: #888; font: 16px sans-serif">
      ${figures.join('')}
    </main>`);
  await overviewPage.locator('main').screenshot({ path: file });
  await overviewPage.close();
}

/**
 * Saves the current state as screenshots/<stateName>/<variant>.png for each variant that matches
 * SCREENSHOT_VARIANTS, and all of them side by side as screenshots/<stateName>.png.
 */
export async function saveScreenshots(
  page: Page,
  app: AppDriver,
  stateName: string,
): Promise<void> {
  const pattern = new RegExp(process.env.SCREENSHOT_VARIANTS ?? '');
  const variants = VARIANTS.filter(({ name }) => pattern.test(name));
  if (variants.length === 0) {
    throw new Error(
      `SCREENSHOT_VARIANTS=${pattern.source} matches no name like ${VARIANTS[0]!.name}.`,
    );
  }

  // The pointer would leave the last pressed control hovered.
  await page.mouse.move(0, 0);
  const screenshots: Screenshot[] = [];
  for (const variant of variants) {
    await applyVariant(page, app, variant);
    const file = path.join(OUTPUT_DIRECTORY, stateName, `${variant.name}.png`);
    screenshots.push({ variant, image: await page.screenshot({ path: file }) });

    // Contrast depends on the theme; language and layout change nothing that axe checks.
    if (variant.name.endsWith('en-regular')) {
      const violations = await findAccessibilityViolations(page);
      expect.soft(violations, `axe violations in ${stateName}, ${variant.name}`).toEqual([]);
    }
  }

  await saveOverview(page, screenshots, path.join(OUTPUT_DIRECTORY, `${stateName}.png`));
  await applyVariant(page, app, VARIANTS[0]!);
}
