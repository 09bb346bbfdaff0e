import { buildAddress, buildSavedDestination } from '@test/destination-builders';

import { buildSearchSections, getAddressDetail, toAddressQuery } from './search';

describe('toAddressQuery', () => {
  it.each([
    ['', null],
    ['12 ', null],
    ['12 r', null],
    ['lé', 'lé'],
    ['  12\true\u0000Nollet\n', '12 rue Nollet'],
  ])('converts %j to %j', (text, expectedQuery) => {
    expect(toAddressQuery(text)).toBe(expectedQuery);
  });
});

describe('buildSearchSections', () => {
  const school = buildSavedDestination({ ...buildAddress('3 Rue de Lévis'), label: 'L’École' });

  it.each(['', 'eco', "l'ecole", 'LEVIS', 'lévis 3'])(
    'matches a saved destination to %j',
    (text) => {
      expect(buildSearchSections(text, [school], [])).toEqual([
        { name: 'saved', destinations: [school] },
      ]);
    },
  );

  it.each(['nollet', 'cole', '4 levis', '\u{1F697}'])('matches nothing to %j', (text) => {
    expect(buildSearchSections(text, [school], [])).toEqual([]);
  });

  it('lists a geocoded address that is saved once, first and under its own label', () => {
    const otherAddress = buildAddress('5 Rue de Lévis');

    const sections = buildSearchSections(
      'levsi',
      [school],
      [otherAddress, buildAddress('3 Rue de Lévis')],
    );

    expect(sections).toEqual([
      { name: 'saved', destinations: [school] },
      { name: 'addresses', destinations: [otherAddress] },
    ]);
  });
});

describe('getAddressDetail', () => {
  it('omits the part that the label repeats', () => {
    expect(getAddressDetail(buildAddress())).toBe('75017 Paris');
  });

  it('keeps the whole address under a custom label', () => {
    expect(getAddressDetail(buildSavedDestination())).toBe('8 Rue Truffaut, 75017 Paris');
  });
});
