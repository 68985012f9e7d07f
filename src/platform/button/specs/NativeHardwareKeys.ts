import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

/** Mirrors HardwareKeyEvent, because codegen cannot follow imports. */
export type KeyDownEvent = {
  keyCode: number;
  repeatCount: number;
  deviceId: string;
  deviceName: string;
  isTextInputFocused: boolean;
};

export interface Spec extends TurboModule {
  readonly onKeyDown: CodegenTypes.EventEmitter<KeyDownEvent>;
  /** Keys are reported and consumed only while `isListening` is true. */
  setListening(isListening: boolean): void;
  /** A negative `keyCode` matches no key. */
  setConsumedKeys(
    consumesAllKeys: boolean,
    keyCode: number,
    deviceId: string,
  ): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('HardwareKeys');
