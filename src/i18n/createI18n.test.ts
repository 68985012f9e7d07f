import { createStore } from 'zustand/vanilla';
import { createI18n, resolveLanguage } from './createI18n';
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

test.each([
  ['en-GB', '8,368 orders'],
  ['de-DE', '8.368 Aufträge'],
  ['de-AT', '8\u00a0368 Aufträge'],
])('a count follows the locale %s', (locale, expectedText) => {
  const settings = createStore(() => ({ language: 'system' }));
  const i18n = createI18n(settings, [locale]);

  expect(i18n.t('workOrders:orderCount', { count: 8368 })).toBe(expectedText);
});
