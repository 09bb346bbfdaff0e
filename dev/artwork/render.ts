/** Renders every PNG file under `assets/`. Run `npx tsx dev/artwork/render.ts` after a change. */
import { Resvg, type ResvgRenderOptions } from '@resvg/resvg-js';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { ADAPTIVE_ICON_SVG, ICON_SVG, LOGO_SVG, NOTIFICATION_ICON_SVG } from './app-icons';
import { MAP_MARKER_SVGS } from './map-markers';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../assets');
const FONT_FILE = require.resolve('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf');
const SUFFIX_BY_PIXEL_RATIO = { 1: '', 2: '@2x', 3: '@3x' };

function writePng(relativePath: string, svg: string, fitTo?: ResvgRenderOptions['fitTo']): void {
  const font = { fontFiles: [FONT_FILE], loadSystemFonts: false };
  const outputPath = path.join(OUTPUT_DIRECTORY, relativePath);
  mkdirSync(path.dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, new Resvg(svg, { font, fitTo }).render().asPng());
}

writePng('images/icon.png', ICON_SVG);
writePng('images/adaptive-icon.png', ADAPTIVE_ICON_SVG);
writePng('images/logo.png', LOGO_SVG, { mode: 'width', value: 512 });
writePng('images/notification-icon.png', NOTIFICATION_ICON_SVG, { mode: 'width', value: 96 });

for (const [name, svg] of Object.entries(MAP_MARKER_SVGS)) {
  for (const [pixelRatio, suffix] of Object.entries(SUFFIX_BY_PIXEL_RATIO)) {
    writePng(`map/${name}${suffix}.png`, svg, { mode: 'zoom', value: Number(pixelRatio) });
  }
}
