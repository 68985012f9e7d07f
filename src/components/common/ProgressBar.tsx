import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import {
  createStyleHook,
  MOTION_DURATION_MS,
  radii,
  useTheme,
  type ColorName,
} from '../../theme';

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  /** 0 to 1. */
  fraction: number;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({
  label,
  fraction,
  color = 'accent',
  style,
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.floor(Math.max(0, Math.min(1, fraction)) * 100);
  const animatedPercent = useDerivedValue(() =>
    withTiming(percent, { duration: MOTION_DURATION_MS }),
  );
  const fillStyle = useAnimatedStyle(() => ({
    width: `${animatedPercent.get()}%`,
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <Animated.View
        style={[styles.fill, { backgroundColor: colors[color] }, fillStyle]}
      />
    </View>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    track: {
      height: 6,
      borderRadius: radii.full,
      overflow: 'hidden',
      backgroundColor: colors.outline,
    },
    fill: { height: '100%', borderRadius: radii.full },
  }),
);
