import type { ColorScheme } from './design';

const DARK_COLORS = {
  skyTop: '#14162E',
  skyBottom: '#2A2D5C',
  block: '#191C24',
  blockDetail: '#20242E',
  street: '#2B2F3A',
  asphalt: '#22252F',
  roadLine: '#4A5060',
  pavement: '#3A3F4D',
  marking: '#8A90A0',
  foliage: '#1F4A3A',
  facade: '#33364A',
  facadeTrim: '#42465E',
  roof: '#1D2036',
  window: '#1A1C2E',
  litWindow: '#F3CF85',
  parkedCar: '#596073',
  meter: '#7A8299',
  paintHighlight: '#8893F5',
  paintShade: '#454FAE',
  glass: '#171A33',
  tyre: '#08090C',
  rim: '#C5CAD6',
  headlight: '#FFF3CF',
  tailLight: '#F87171',
};

const LIGHT_COLORS: typeof DARK_COLORS = {
  ...DARK_COLORS,
  skyTop: '#D3D9FA',
  skyBottom: '#F3F4FE',
  block: '#E1E5EE',
  blockDetail: '#D6DBE7',
  street: '#FFFFFF',
  asphalt: '#DFE3EC',
  roadLine: '#FFFFFF',
  pavement: '#CBD2DE',
  marking: '#A6AEBF',
  foliage: '#A9D6B9',
  facade: '#F7F0E1',
  facadeTrim: '#E4D9C1',
  roof: '#78829F',
  window: '#A3AECB',
  litWindow: '#C5CEE6',
  parkedCar: '#AEB6C8',
  glass: '#232850',
  tyre: '#1B1E27',
  rim: '#E2E6EE',
};

/** Colours of depicted objects. Anything that carries meaning takes its colour from the palette. */
export const ILLUSTRATION_COLORS: Record<ColorScheme, typeof DARK_COLORS> = {
  dark: DARK_COLORS,
  light: LIGHT_COLORS,
};
