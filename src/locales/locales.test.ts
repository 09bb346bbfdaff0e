import { en } from './en';
import { fr } from './fr';
import { selectLanguage } from './i18n';

function flattenMessages(messages, prefix = ''): [string, string][] {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function listPlaceholdersByKey(messages) {
  return Object.fromEntries(
    flattenMessages(messages).map(([key, text]) => [key, (text.match(/{{\w+/g) ?? []).sort()]),
  );
}

describe('locales', () => {
  it('have the same keys, with the same placeholders', () => {
    expect(listPlaceholdersByKey(fr)).toEqual(listPlaceholdersByKey(en));
  });

  it('use French typography: curly apostrophes, no breaking space before ? ! : ;', () => {
    expect(flattenMessages(fr).filter(([, text]) => /'| [?!:;]/.test(text))).toEqual([]);
  });
});

describe('selectLanguage', () => {
  it('takes the first supported language of the device', () => {
    expect(selectLanguage(['de', 'fr', 'en'])).toBe('fr');
  });

  it('falls back to English', () => {
    expect(selectLanguage(['de', null])).toBe('en');
  });
});
