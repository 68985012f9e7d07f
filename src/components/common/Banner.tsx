import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLayout } from '../../hooks/useLayout';
import { radii, spacing, TONES, useTheme, type ToneName } from '../../theme';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Typography } from './Typography';

interface BannerProps {
  tone: ToneName;
  icon: IconName;
  title: string;
  message?: string;
  action?: ButtonProps;
  style?: StyleProp<ViewStyle>;
}

/** An inline notice with an optional remedy. A warning or an error is also announced. */
export function Banner({
  tone,
  icon,
  title,
  message,
  action,
  style,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { isNarrow } = useLayout();
  const { foreground, background } = TONES[tone];
  const isProblem = tone === 'warning' || tone === 'error';
  useAnnouncement(useIsFocused() && isProblem ? title : null);
  return (
    <View
      style={[styles.banner, { backgroundColor: colors[background] }, style]}
    >
      <Icon name={icon} color={foreground} />
      <View style={[styles.body, !isNarrow && styles.horizontal]}>
        <View
          accessible
          role="alert"
          style={[styles.texts, !isNarrow && styles.body]}
        >
          <Typography variant="label">{title}</Typography>
          {message !== undefined && (
            <Typography variant="caption">{message}</Typography>
          )}
        </View>
        {action && (
          <Button
            variant="text"
            size="small"
            style={isNarrow ? styles.actionBelow : styles.actionBeside}
            {...action}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.inset,
  },
  body: { flex: 1 },
  horizontal: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  texts: { paddingVertical: 10 },
  actionBeside: { marginRight: -spacing.sm },
  actionBelow: {
    alignSelf: 'flex-start',
    marginLeft: -spacing.sm,
    marginTop: -spacing.md,
  },
});
