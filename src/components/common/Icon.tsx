import {
  FontAwesome6,
  type FontAwesome6SolidIconName,
} from '@react-native-vector-icons/fontawesome6/static';
import type { ReactElement } from 'react';
import { useTheme, type ColorName } from '../../theme';

export type IconName = FontAwesome6SolidIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: screen readers skip it, so the enclosing control carries the label. */
export function Icon({
  name,
  size = 16,
  color = 'onSurface',
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <FontAwesome6
      aria-hidden
      iconStyle="solid"
      name={name}
      size={size}
      color={colors[color]}
    />
  );
}
