import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useAppServices } from '../../hooks/useServices';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress(): void;
  hasHaptic?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: the button role, and the pressed and disabled appearance. */
export function Touchable({
  onPress,
  hasHaptic = false,
  style,
  disabled,
  ...pressableProps
}: TouchableProps): ReactElement {
  const { feedback } = useAppServices().platform;

  function handlePress(): void {
    if (hasHaptic) {
      feedback.vibrate('selection');
    }
    onPress();
  }

  return (
    <Pressable
      role="button"
      {...pressableProps}
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
