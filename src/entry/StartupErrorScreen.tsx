import { useEffect, type ReactElement } from 'react';
import {
  Pressable,
  StatusBar,
  StyleSheet,
  useColorScheme,
  View,
} from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Screen, StateMessage, Typography } from '../components/common';
import { resolveLanguage } from '../i18n/createI18n';
import { startup as de } from '../i18n/de/startup';
import { startup as en } from '../i18n/en/startup';
import type { Device } from '../platform/device/device';
import {
  createStyleHook,
  radii,
  sizes,
  spacing,
  ThemeContext,
  themes,
} from '../theme';

interface StartupErrorScreenProps {
  device: Device;
  errorMessage: string;
  onRetry(): void;
}

function StartupError({
  device,
  errorMessage,
  onRetry,
}: StartupErrorScreenProps): ReactElement {
  const styles = useStyles();
  const texts = { en, de }[resolveLanguage('system', device.locales)];
  useEffect(() => device.hideLaunchScreen(), [device]);

  const retryButton = (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      onPress={onRetry}
    >
      <Typography variant="button" color="onFill">
        {texts.retry}
      </Typography>
    </Pressable>
  );
  return (
    <Screen footer={retryButton}>
      <StateMessage
        icon="triangle-exclamation"
        tone="error"
        title={texts.title}
        message={texts.message}
      />
      <View style={styles.details}>
        <Typography variant="caption">{texts.details}</Typography>
        <Typography selectable variant="caption" color="onSurfaceVariant">
          {errorMessage}
        </Typography>
      </View>
    </Screen>
  );
}

/** Works without the services, so it follows the phone's language and appearance and not the settings. */
export function StartupErrorScreen(
  props: StartupErrorScreenProps,
): ReactElement {
  const isDark = useColorScheme() === 'dark';
  return (
    <SafeAreaProvider>
      <ThemeContext value={isDark ? themes.dark : themes.light}>
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
        <StartupError {...props} />
      </ThemeContext>
    </SafeAreaProvider>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    details: {
      gap: spacing.xs,
      padding: spacing.lg,
      borderRadius: radii.card,
      backgroundColor: colors.surfaceInset,
    },
    button: {
      minHeight: sizes.button,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.full,
      backgroundColor: colors.primary,
    },
    pressed: { opacity: 0.7 },
  }),
);
