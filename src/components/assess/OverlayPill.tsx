import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStyleHook, radii, spacing, type ColorName } from '../../theme';
import { Icon, Typography, type IconName } from '../common';

interface OverlayPillProps {
  label: string;
  accessibilityLabel?: string;
  icon?: IconName;
  iconColor?: ColorName;
}

/** A short fact over the camera picture. */
export function OverlayPill({
  label,
  accessibilityLabel,
  icon,
  iconColor,
}: OverlayPillProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible aria-label={accessibilityLabel} style={styles.pill}>
      {icon && <Icon name={icon} size={13} color={iconColor} />}
      <Typography
        variant="captionStrong"
        color="onFill"
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        style={styles.label}
      >
        {label}
      </Typography>
    </View>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    pill: {
      flexDirection: 'row',
      flexShrink: 1,
      alignItems: 'center',
      gap: 6,
      maxWidth: '100%',
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radii.card,
      backgroundColor: colors.overlay,
    },
    label: { flexShrink: 1 },
  }),
);
