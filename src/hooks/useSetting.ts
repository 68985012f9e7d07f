import { useStore } from 'zustand';
import type { DeviceSettings } from '../store/settingsStore';
import { useAppServices } from './useServices';

export function useSetting<Key extends keyof DeviceSettings>(
  key: Key,
): DeviceSettings[Key] {
  return useStore(useAppServices().settings, settings => settings[key]);
}
