import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, spacing, TONES, useTheme, type ToneName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Typography } from './Typography';

interface BadgeProps {
  label: string;
  icon?: IconName;
  tone?: ToneName;
  /** A solid colour in place of the tone's tint, with white content unless `textColor` is given. */
  fill?: string;
  textColor?: string;
  style?: StyleProp<ViewStyle>;
}

export function Badge({
  label,
  icon,
  tone = 'neutral',
  fill,
  textColor,
  style,
}: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const color = fill ? 'onFill' : TONES[tone].foreground;
  return (
    <View
      style={[
        styles.badge,
        { backgroundColor: fill ?? colors[TONES[tone].background] },
        style,
      ]}
    >
      {icon && <Icon name={icon} size={12} color={color} />}
      <Typography
        variant="captionStrong"
        numberOfLines={1}
        style={[styles.label, { color: textColor ?? colors[color] }]}
      >
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.full,
  },
  label: { flexShrink: 1 },
});
