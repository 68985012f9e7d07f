import { useEffect, useEffectEvent } from 'react';
import { useAppServices } from './useServices';

/** While `isEnabled`, Android's back button calls `onBack` and does not navigate. */
export function useBackButton(isEnabled: boolean, onBack: () => void): void {
  const { backButton } = useAppServices().platform;
  // The newest handler wins, so a new `onBack` must not register again.
  const handlePress = useEffectEvent(onBack);
  useEffect(
    () =>
      isEnabled ? backButton.addPressHandler(() => handlePress()) : undefined,
    [backButton, isEnabled],
  );
}
