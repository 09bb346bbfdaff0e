import { PALETTES } from '@/constants/design';
import { DRIVER_LAYOUT, PIN_LAYOUT } from '@/services/map-image-layouts';

import { buildSvg } from './svg';

// One set serves both map themes: a white outline separates it from the dark map, and a shadow
// from the light one.
const { accent, accentText, onAccent: white, textPrimary: black } = PALETTES.light;

const SHADOW_FILTER = `
  <filter id="shadow" x="-50%" y="-50%" width="200%" height="200%">
    <feDropShadow dx="0" dy="1" stdDeviation="1.6" flood-color="${black}" flood-opacity="0.42"/>
  </filter>`;

/** Relative to the anchor. The head is a circle of radius 18 centred on (0, -31). */
const PIN_OUTLINE =
  'M0-6.5c-1.2 0-1.9-1-2.7-2.6-1.3-2.7-2.4-4.5-5.1-5.68A18 18 0 1 1 7.8-14.78C5.1-13.6 4-11.8 2.7-9.1 1.9-7.5 1.2-6.5 0-6.5z';

/** Ranks 2 and 3 are smaller, so that the best suggestion stands out. */
const SECONDARY_PIN_SCALE = 0.84;

/** `glyph` is drawn around the centre of the pin's head. */
function buildPin(fill: string, glyph: string, scale = 1): string {
  const { width, height, anchor } = PIN_LAYOUT;
  return buildSvg(
    PIN_LAYOUT,
    `${SHADOW_FILTER}
    <g transform="translate(${width * anchor.x} ${height * anchor.y}) scale(${scale})">
      <g fill="${white}" filter="url(#shadow)"><path d="${PIN_OUTLINE}"/><circle r="3.8"/></g>
      <circle r="2.3" fill="${fill === white ? accent : fill}"/>
      <g transform="translate(0 -31)"><circle r="15.5" fill="${fill}"/>${glyph}</g>
    </g>`,
  );
}

function buildCharacter(character: string, color: string, fontSize: number): string {
  const halfCapHeight = fontSize * 0.364;
  return `<text y="${halfCapHeight}" text-anchor="middle" font-size="${fontSize}" fill="${color}">${character}</text>`;
}

function buildSecondaryRankPin(rank: string): string {
  const ring = `<circle r="14.5" fill="none" stroke="${accent}" stroke-width="2"/>`;
  return buildPin(white, ring + buildCharacter(rank, accentText, 19), SECONDARY_PIN_SCALE);
}

function buildDriver(content: string): string {
  const { width, height, anchor } = DRIVER_LAYOUT;
  return buildSvg(
    DRIVER_LAYOUT,
    `${SHADOW_FILTER}<g transform="translate(${width * anchor.x} ${height * anchor.y})">${content}</g>`,
  );
}

const FLAG_GLYPH = `
  <g stroke="${white}" stroke-width="2" stroke-linecap="round" stroke-linejoin="round">
    <path d="M-5.5 8V-7"/><path fill="${white}" d="M-5.5-7h12l-3 4 3 4h-12z"/>
  </g>`;

/** SVG documents by file name. */
export const MAP_MARKER_SVGS = {
  'pin-rank-1': buildPin(accent, buildCharacter('1', white, 19)),
  'pin-rank-2': buildSecondaryRankPin('2'),
  'pin-rank-3': buildSecondaryRankPin('3'),
  'pin-spot': buildPin(
    accent,
    `<g transform="translate(0.5)">${buildCharacter('P', white, 20)}</g>`,
  ),
  'pin-destination': buildPin(black, FLAG_GLYPH),
  'driver-dot': buildDriver(`
    <circle r="18" fill="${accent}" opacity="0.2"/>
    <circle r="11" fill="${white}" filter="url(#shadow)"/>
    <circle r="8" fill="${accent}"/>`),
  'driver-arrow': buildDriver(`
    <circle r="24" fill="${accent}" opacity="0.2"/>
    <circle r="17" fill="${white}" filter="url(#shadow)"/>
    <circle r="14.5" fill="${accent}"/>
    <path d="M0-8.5 6.5 6.5 0 3.3-6.5 6.5z" fill="${white}" stroke="${white}"
          stroke-width="1.8" stroke-linejoin="round"/>`),
};
