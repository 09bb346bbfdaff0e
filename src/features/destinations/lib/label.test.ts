import * as fc from 'fast-check';

import { createValidLabel, getLabelError } from './label';

describe('getLabelError', () => {
  it.each([
    ['', 'empty'],
    [' \t ', 'empty'],
    ['a', null],
    [` ${'a'.repeat(40)} `, null],
    ['a'.repeat(41), 'tooLong'],
    ['\u{1F697}'.repeat(40), null],
    ['e\u0301'.repeat(40), null],
  ])('for %j returns %s', (text, expectedError) => {
    expect(getLabelError(text, [])).toBe(expectedError);
  });

  it.each(['École', ' École ', 'école', 'ÉCOLE', 'E\u0301cole'])(
    'reports %j as a duplicate of "École"',
    (text) => {
      expect(getLabelError(text, ['École'])).toBe('duplicate');
    },
  );

  it('keeps words that differ by an accent distinct', () => {
    expect(getLabelError('Marché', ['Marche'])).toBeNull();
  });
});

describe('createValidLabel', () => {
  const LONG_LABEL = '12 bis Place du Docteur Félix Lobligeois prolongée';

  it('only trims a valid label', () => {
    expect(createValidLabel('  Work ', ['Home'])).toBe('Work');
  });

  it('shortens a long label with an ellipsis', () => {
    expect(createValidLabel(LONG_LABEL, [])).toBe('12 bis Place du Docteur Félix Lobligeoi…');
  });

  it('gives a duplicate the first unused number', () => {
    expect(createValidLabel('Work', ['work', 'WORK (2)'])).toBe('Work (3)');
  });

  it('shortens a long duplicate enough for its number', () => {
    const otherLabels = [createValidLabel(LONG_LABEL, [])];

    expect(createValidLabel(LONG_LABEL, otherLabels)).toBe(
      '12 bis Place du Docteur Félix Lobli… (2)',
    );
  });

  it('rejects blank text', () => {
    expect(() => createValidLabel('  ', [])).toThrow(RangeError);
  });

  it('returns a valid label however often the same text is saved', () => {
    const nonBlankText = fc
      .string({ unit: 'grapheme', maxLength: 60, size: 'max' })
      .filter((text) => text.trim() !== '');

    fc.assert(
      fc.property(nonBlankText, (text) => {
        const labels: string[] = [];
        while (labels.length < 12) {
          const label = createValidLabel(text, labels);
          expect(getLabelError(label, labels)).toBeNull();
          labels.push(label);
        }
      }),
    );
  });
});
