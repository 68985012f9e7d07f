import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { createStyleHook, radii, sizes, spacing } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface ChipProps {
  label: string;
  icon?: IconName;
  /** `radio` for one choice among several, `checkbox` for any number. */
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress(): void;
}

export function Chip({
  label,
  icon,
  role,
  isSelected,
  onPress,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onFill' : 'onSurface';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      hasHaptic
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} size={14} color={color} />}
      <Typography variant="label" color={color}>
        {label}
      </Typography>
    </Touchable>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      minHeight: sizes.target,
      paddingHorizontal: spacing.lg,
      borderRadius: radii.full,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  }),
);
