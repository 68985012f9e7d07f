import type {
  HardwareKey,
  HardwareKeyEvent,
} from '../../platform/button/hardwareKeys';
import type { Unsubscribe } from '../../types/store';
import type { DeviceContext } from '../userContext';

/** Some buttons send several key events for one press. */
const DEBOUNCE_MS = 500;

export interface BluetoothButton {
  /** Only the most recently added handler receives a press. */
  addPressHandler(onPress: () => void): Unsubscribe;
  /** Stores the next key that is pressed as the button. The returned function cancels that. */
  learnKey(onLearned: () => void): Unsubscribe;
  dispose(): void;
}

export function formatButtonId({ keyCode, deviceId }: HardwareKey): string {
  return `${keyCode}:${deviceId}`;
}

function parseButtonId(buttonId: string): HardwareKey {
  const [keyCode, deviceId] = buttonId.split(':');
  return { keyCode: Number(keyCode), deviceId };
}

export function createBluetoothButton({
  platform: { clock, hardwareKeys },
  settings,
}: Pick<DeviceContext, 'platform' | 'settings'>): BluetoothButton {
  let pressHandlers: (() => void)[] = [];
  let onKeyLearned: (() => void) | null = null;
  let lastPressAtMs = -Infinity;

  function updateConsumedKey(): void {
    const { btButtonId } = settings.getState();
    const pairedKey = btButtonId === null ? null : parseButtonId(btButtonId);
    hardwareKeys.setConsumedKey(onKeyLearned ? 'all' : pairedKey);
  }

  function setLearningHandler(handler: (() => void) | null): void {
    onKeyLearned = handler;
    updateConsumedKey();
  }

  function handleKeyDown(event: HardwareKeyEvent): void {
    const isDuplicate =
      event.repeatCount > 0 ||
      Math.abs(clock.now() - lastPressAtMs) < DEBOUNCE_MS;
    if (isDuplicate || event.isTextInputFocused) {
      return;
    }
    const btButtonId = formatButtonId(event);
    if (onKeyLearned) {
      lastPressAtMs = clock.now();
      settings.setState({ btButtonId });
      onKeyLearned();
      setLearningHandler(null);
    } else if (btButtonId === settings.getState().btButtonId) {
      lastPressAtMs = clock.now();
      pressHandlers.at(-1)?.();
    }
  }

  const removeKeyListener = hardwareKeys.addKeyListener(handleKeyDown);
  const unsubscribeFromSettings = settings.subscribe(updateConsumedKey);
  updateConsumedKey();

  return {
    addPressHandler(onPress) {
      pressHandlers.push(onPress);
      return () => {
        pressHandlers = pressHandlers.filter(handler => handler !== onPress);
      };
    },
    learnKey(onLearned) {
      setLearningHandler(onLearned);
      return () => setLearningHandler(null);
    },
    dispose() {
      removeKeyListener();
      unsubscribeFromSettings();
      hardwareKeys.setConsumedKey(null);
    },
  };
}
