import { i18n } from '@/locales/i18n';

import { createFormatters } from './format';

const english = createFormatters(i18n.getFixedT('en'));
const french = createFormatters(i18n.getFixedT('fr'));
const normalizeSpaces = (text) => text.replace(/\s/g, ' ');

describe('formatDistance', () => {
  it.each([
    [43, '45 m'],
    [254, '250 m'],
    [996, '1 km'],
    [1240, '1.2 km'],
  ])('formats %d m as %s', (meters, expected) => {
    expect(normalizeSpaces(english.formatDistance(meters))).toBe(expected);
  });

  it('uses a decimal comma in French', () => {
    expect(normalizeSpaces(french.formatDistance(1240))).toBe('1,2 km');
  });
});

describe('formatAge', () => {
  it.each([
    [8_900, '8 s ago'],
    [179_000, '2 min ago'],
    [2 * 86_400_000, '2 days ago'],
    [-500, '0 s ago'],
  ])('formats %d ms as %s', (ageMs, expected) => {
    expect(normalizeSpaces(english.formatAge(ageMs))).toBe(expected);
  });
});

describe('formatDuration', () => {
  it('never shows zero minutes', () => {
    expect(normalizeSpaces(english.formatDuration(10))).toBe('1 min');
  });
});

describe('formatPercent', () => {
  it('puts a space before the sign in French', () => {
    expect(normalizeSpaces(french.formatPercent(0.72))).toBe('72 %');
  });
});
