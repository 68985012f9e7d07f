import type { Unsubscribe } from '../../types/store';

export interface HardwareKeyEvent {
  /** Android key code or iOS HID usage. */
  keyCode: number;
  /** Greater than 0 while the key is held. */
  repeatCount: number;
  /** Android's stable input device descriptor; empty on iOS. */
  deviceId: string;
  /** Empty on iOS. */
  deviceName: string;
  isTextInputFocused: boolean;
}

export type HardwareKey = Pick<HardwareKeyEvent, 'keyCode' | 'deviceId'>;

export interface HardwareKeys {
  /** Delivers key-down events of external keyboards and remote controls, in the foreground only. */
  addKeyListener(onKeyDown: (event: HardwareKeyEvent) => void): Unsubscribe;
  /** Suppresses the default action (volume change, click) of one key, or of `all` external keys during pairing. */
  setConsumedKey(key: HardwareKey | 'all' | null): void;
  openBluetoothSettings(): Promise<void>;
}
