import type { Unsubscribe } from '../../types/store';

/** Android's back button or gesture. iOS has none. */
export interface BackButton {
  /** A press calls only the newest handler, and does not navigate. */
  addPressHandler(onPress: () => void): Unsubscribe;
}
