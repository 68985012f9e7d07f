import { LANGUAGES, type Language } from '@kerbline/contract';
import { createInstance, type i18n } from 'i18next';
import type { DeviceSettings, SettingsStore } from '../store/settingsStore';
import { de } from './de';
import { en } from './en';

export function resolveLanguage(
  setting: DeviceSettings['language'],
  deviceLocales: string[],
): Language {
  if (setting !== 'system') {
    return setting;
  }
  const supportedLanguages = deviceLocales.flatMap(locale =>
    LANGUAGES.filter(language => locale.startsWith(language)),
  );
  return supportedLanguages[0] ?? 'en';
}

/** The language with the phone's region, which decides the formats of numbers and dates. */
export function resolveLocale(
  setting: DeviceSettings['language'],
  deviceLocales: string[],
): string {
  const language = resolveLanguage(setting, deviceLocales);
  return deviceLocales.find(locale => locale.startsWith(language)) ?? language;
}

/** Creates an i18next instance that follows the language setting. */
export function createI18n(
  settings: SettingsStore,
  deviceLocales: string[],
): i18n {
  const instance = createInstance();
  void instance.init({
    resources: { en, de },
    lng: resolveLocale(settings.getState().language, deviceLocales),
    fallbackLng: 'en',
    defaultNS: 'common',
    initAsync: false,
    // React Native renders strings as text, so values need no HTML escaping.
    interpolation: { escapeValue: false },
  });
  settings.subscribe(({ language }, previousSettings) => {
    if (language !== previousSettings.language) {
      void instance.changeLanguage(resolveLocale(language, deviceLocales));
    }
  });
  return instance;
}
