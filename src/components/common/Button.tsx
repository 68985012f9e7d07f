import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { createStyleHook, radii, sizes, spacing, useTheme } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const CONTENT_COLORS = {
  primary: 'onFill',
  danger: 'onFill',
  secondary: 'onSurface',
  text: 'accent',
  dangerText: 'error',
} as const;

const CONTENT_SIZES = {
  small: { textVariant: 'label', iconSize: 14 },
  regular: { textVariant: 'button', iconSize: 16 },
  driving: { textVariant: 'metric', iconSize: 20 },
} as const;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof CONTENT_COLORS;
  size?: keyof typeof CONTENT_SIZES;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = CONTENT_COLORS[variant];
  const { textVariant, iconSize } = CONTENT_SIZES[size];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.button, styles[size], styles[variant], style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && <Icon name={icon} size={iconSize} color={color} />}
      <Typography
        variant={textVariant}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Typography>
    </Touchable>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.xs,
      borderRadius: radii.full,
    },
    label: { flexShrink: 1 },
    small: { minHeight: sizes.target },
    regular: { minHeight: sizes.button },
    driving: { minHeight: sizes.drivingTarget },
    primary: { backgroundColor: colors.primary },
    danger: { backgroundColor: colors.danger },
    secondary: {
      backgroundColor: colors.surfaceInset,
      borderWidth: 1,
      borderColor: colors.outline,
    },
    text: { paddingHorizontal: spacing.sm },
    dangerText: { paddingHorizontal: spacing.sm },
  }),
);
