import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type Role } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { createStyleHook, radii, sizes, spacing } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

export interface RowProps {
  label: string;
  icon?: IconName;
  /** Shown in place of `icon`. */
  symbol?: ReactNode;
  description?: string;
  value?: string;
  /** Replaces the chevron that a pressable row shows; null shows nothing. */
  accessory?: ReactNode;
  /** Defaults to the texts of the row. */
  accessibilityLabel?: string;
  onPress?(): void;
  role?: Extract<Role, 'button' | 'switch' | 'radio' | 'checkbox'>;
  isChecked?: boolean;
  isDestructive?: boolean;
}

export function Row({
  label,
  icon,
  symbol,
  description,
  value,
  accessory,
  accessibilityLabel = [label, value, description].filter(Boolean).join(', '),
  onPress,
  role = 'button',
  isChecked,
  isDestructive = false,
}: RowProps): ReactElement {
  const styles = useStyles();
  const { isNarrow } = useLayout();
  const valueText = value !== undefined && (
    <Typography variant="caption" color="onSurfaceVariant">
      {value}
    </Typography>
  );
  const chevron = onPress && (
    <Icon name="chevron-right" size={13} color="onSurfaceVariant" />
  );
  const content = (
    <>
      {symbol}
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} color={isDestructive ? 'error' : 'accent'} />
        </View>
      )}
      <View style={styles.texts}>
        <Typography
          variant="label"
          color={isDestructive ? 'error' : 'onSurface'}
        >
          {label}
        </Typography>
        {isNarrow && valueText}
        {description !== undefined && (
          <Typography variant="caption" color="onSurfaceVariant">
            {description}
          </Typography>
        )}
      </View>
      {!isNarrow && valueText}
      {accessory === undefined ? chevron : accessory}
    </>
  );
  if (!onPress) {
    return (
      <View accessible aria-label={accessibilityLabel} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isChecked}
      hasHaptic={role !== 'button'}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      minHeight: sizes.row,
      paddingHorizontal: spacing.md,
      paddingVertical: 6,
      borderRadius: radii.inset,
      backgroundColor: colors.surfaceInset,
    },
    icon: { width: spacing.xl, alignItems: 'center' },
    texts: { flex: 1 },
  }),
);
