import type {
  HardwareKey,
  HardwareKeyEvent,
  HardwareKeys,
} from '../../src/platform/button/hardwareKeys';
import type { Unsubscribe } from '../../src/types/store';

/** A shutter remote that sends Android's KEYCODE_ENTER. */
export const DEFAULT_KEY_EVENT: HardwareKeyEvent = {
  keyCode: 66,
  repeatCount: 0,
  deviceId: '5b1f0c7e',
  deviceName: 'AB Shutter3',
  isTextInputFocused: false,
};

export class FakeHardwareKeys implements HardwareKeys {
  consumedKey: HardwareKey | 'all' | null = null;
  openSettingsCount = 0;

  private readonly listeners = new Set<(event: HardwareKeyEvent) => void>();

  pressKey(event: Partial<HardwareKeyEvent> = {}): void {
    [...this.listeners].forEach(listener =>
      listener({ ...DEFAULT_KEY_EVENT, ...event }),
    );
  }

  addKeyListener(onKeyDown: (event: HardwareKeyEvent) => void): Unsubscribe {
    this.listeners.add(onKeyDown);
    return () => this.listeners.delete(onKeyDown);
  }

  setConsumedKey(key: HardwareKey | 'all' | null): void {
    this.consumedKey = key;
  }

  async openBluetoothSettings(): Promise<void> {
    this.openSettingsCount += 1;
  }
}
