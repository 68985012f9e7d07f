import { LANGUAGES, WORK_ORDER_CATEGORIES } from '@kerbline/contract';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import type { Device } from '../platform/device/device';
import { MAP_STYLES } from '../platform/map/map';
import type { KeyValueStorage } from '../platform/storage/storage';
import { createPersistedStore } from './persistedStore';
import type { ReportStorageProblem } from './storageProblemStore';

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];
export const APPEARANCES = ['system', 'light', 'dark'] as const;
export const LANGUAGE_SETTINGS = ['system', ...LANGUAGES] as const;
export const VOICE_LANGUAGES = [
  'en-US',
  'en-GB',
  'de-DE',
  'fr-FR',
  'it-IT',
  'es-ES',
  'pl-PL',
] as const;
export type VoiceLanguage = (typeof VOICE_LANGUAGES)[number];

const deviceSettingsSchema = z.object({
  btButtonId: z.string().nullable(),
  transcriptionOn: z.boolean(),
  wifiOnly: z.boolean(),
  voiceLang: z.enum(VOICE_LANGUAGES),
  mapStyle: z.enum(MAP_STYLES),
  units: z.enum(UNIT_SYSTEMS),
  defaultCategory: z.enum(WORK_ORDER_CATEGORIES),
  appearance: z.enum(APPEARANCES),
  language: z.enum(LANGUAGE_SETTINGS),
  soundsOn: z.boolean(),
});
export type DeviceSettings = z.infer<typeof deviceSettingsSchema>;
export type SettingsStore = StoreApi<DeviceSettings>;

function getDefaultVoiceLanguage([locale = 'en-US']: string[]): VoiceLanguage {
  return (
    VOICE_LANGUAGES.find(language => language === locale) ??
    VOICE_LANGUAGES.find(language => language.startsWith(locale.slice(0, 2))) ??
    'en-US'
  );
}

export function createSettingsStore(
  storage: KeyValueStorage,
  device: Device,
  reportProblem: ReportStorageProblem,
): SettingsStore {
  return createPersistedStore<DeviceSettings>({
    storage,
    key: 'settings',
    schema: deviceSettingsSchema,
    reportProblem,
    defaultState: {
      btButtonId: null,
      transcriptionOn: true,
      wifiOnly: true,
      voiceLang: getDefaultVoiceLanguage(device.locales),
      mapStyle: 'standard',
      units: device.usesMetricSystem ? 'metric' : 'imperial',
      defaultCategory: 'pothole',
      appearance: 'system',
      language: 'system',
      soundsOn: true,
    },
  });
}
