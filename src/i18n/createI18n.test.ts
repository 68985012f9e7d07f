import { resolveLanguage } from './createI18n';
import { de } from './de';
import { en } from './en';

function listPlaceholders(resource) {
  if (typeof resource === 'string') {
    return [...new Set(resource.match(/\{\{\w+/g))].sort();
  }
  return Object.fromEntries(
    Object.entries(resource).map(([key, value]) => [
      key,
      listPlaceholders(value),
    ]),
  );
}

test('German has the keys and placeholders of English', () => {
  expect(listPlaceholders(de)).toEqual(listPlaceholders(en));
});

test.each([
  ['system', ['de-CH'], 'de'],
  ['system', ['fr-FR', 'de-DE', 'en-GB'], 'de'],
  ['system', ['fr-FR'], 'en'],
  ['en', ['de-DE'], 'en'],
])(
  'setting %s with locales %j resolves to %s',
  (setting, locales, expected) => {
    expect(resolveLanguage(setting, locales)).toBe(expected);
  },
);
