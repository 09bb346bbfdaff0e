import { PALETTES } from '@/constants/design';

import { buildSvg } from './svg';

const { accent, onAccent } = PALETTES.light;

const ICON_SIZE = { width: 1024, height: 1024 };

/** Android masks an adaptive icon down to a circle of 66/108 of its width. */
const ADAPTIVE_MARK_SCALE = 0.66;

/** A status bar icon has no background, so the mark fills it. */
const NOTIFICATION_MARK_SCALE = 1.45;

/** A "P" between the two painted brackets of a parking bay. */
function buildMark(scale: number): string {
  return `
    <g transform="translate(512 512) scale(${scale}) translate(-512 -512)"
       fill="none" stroke="${onAccent}" stroke-linecap="round" stroke-linejoin="round">
      <path stroke-width="44" d="M330 236h-62a56 56 0 0 0-56 56v440a56 56 0 0 0 56 56h62
                                 M694 236h62a56 56 0 0 1 56 56v440a56 56 0 0 1-56 56h-62"/>
      <path stroke-width="78" d="M422 678V346h104a104 104 0 0 1 0 208H422"/>
    </g>`;
}

function buildBackground(cornerRadius: number): string {
  return `
    <linearGradient id="background" x2="0" y2="1">
      <stop stop-color="#7581E6"/>
      <stop offset="0.5" stop-color="${accent}"/>
      <stop offset="1" stop-color="#4C57BE"/>
    </linearGradient>
    <rect width="1024" height="1024" rx="${cornerRadius}" fill="url(#background)"/>`;
}

export const ICON_SVG = buildSvg(ICON_SIZE, buildBackground(0) + buildMark(1));
export const ADAPTIVE_ICON_SVG = buildSvg(ICON_SIZE, buildMark(ADAPTIVE_MARK_SCALE));
export const NOTIFICATION_ICON_SVG = buildSvg(ICON_SIZE, buildMark(NOTIFICATION_MARK_SCALE));
export const LOGO_SVG = buildSvg(ICON_SIZE, buildBackground(230) + buildMark(1));
