import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import { MOTION_DURATION_MS, sizes, spacing } from '../../theme';
import { Card } from './Card';
import { ToneIcon } from './ToneIcon';
import { Typography } from './Typography';

const ICONS = {
  success: 'check',
  info: 'info',
  error: 'triangle-exclamation',
} as const;
/** A toast covers the navigation bar, so a confirmation is brief. */
const DURATIONS_MS = { success: 2200, info: 4000, error: 6000 };
type ToastTone = keyof typeof ICONS;

export function showToast(tone: ToastTone, message: string): void {
  Toast.show({
    type: tone,
    text1: message,
    visibilityTime: DURATIONS_MS[tone],
  });
  AccessibilityInfo.announceForAccessibility(message);
}

function ToastCard({
  tone,
  text1,
  isVisible,
}: ToastConfigParams<unknown> & { tone: ToastTone }): ReactElement | null {
  if (!text1) {
    return null;
  }
  return (
    // A dismissed toast stays mounted outside the screen.
    <View aria-hidden={!isVisible} style={styles.frame}>
      <Card style={styles.toast}>
        <ToneIcon name={ICONS[tone]} tone={tone} size={32} />
        <Typography variant="label" style={styles.message}>
          {text1}
        </Typography>
      </Card>
    </View>
  );
}

const toastConfig: ToastConfig = {
  success: params => <ToastCard {...params} tone="success" />,
  info: params => <ToastCard {...params} tone="info" />,
  error: params => <ToastCard {...params} tone="error" />,
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const duration = useReducedMotion() ? 0 : MOTION_DURATION_MS;
  return (
    <Toast
      config={toastConfig}
      animationConfig={{ type: 'timing', duration }}
      topOffset={insets.top + spacing.xs}
    />
  );
}

const styles = StyleSheet.create({
  frame: { width: '92%', maxWidth: sizes.maxContentWidth },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.2)',
  },
  message: { flex: 1 },
});
