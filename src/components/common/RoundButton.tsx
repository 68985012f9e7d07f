import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyleHook, radii, sizes, spacing } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface RoundButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  /** `floating` is a screen's main action over a list or map. */
  variant?: 'surface' | 'primary' | 'floating';
  badgeCount?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function RoundButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  badgeCount = 0,
  isDisabled,
  style,
}: RoundButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, styles[variant], style]}
    >
      <Icon
        name={icon}
        size={variant === 'floating' ? 22 : 17}
        color={variant === 'surface' ? 'onSurface' : 'onFill'}
      />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Typography
            variant="captionStrong"
            color="onFill"
            maxFontSizeMultiplier={1}
          >
            {badgeCount}
          </Typography>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    button: {
      width: sizes.target,
      height: sizes.target,
      borderRadius: radii.full,
      alignItems: 'center',
      justifyContent: 'center',
    },
    surface: {
      backgroundColor: colors.surface,
      borderWidth: 1,
      borderColor: colors.outline,
    },
    primary: { backgroundColor: colors.primary },
    floating: {
      width: 62,
      height: 62,
      backgroundColor: colors.primary,
      boxShadow: '0 6px 16px rgba(0, 0, 0, 0.28)',
    },
    badge: {
      position: 'absolute',
      top: -2,
      right: -spacing.xs,
      minWidth: 22,
      height: 22,
      borderRadius: radii.full,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.primary,
    },
  }),
);
