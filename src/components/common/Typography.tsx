import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import {
  MAX_FONT_SCALE,
  maxFontScaleByVariant,
  textVariants,
  useTheme,
  type ColorName,
  type TextVariant,
} from '../../theme';

interface TypographyProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export function Typography({
  variant = 'body',
  color = 'onSurface',
  align,
  style,
  ...textProps
}: TypographyProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={maxFontScaleByVariant[variant] ?? MAX_FONT_SCALE}
      {...textProps}
      style={[
        textVariants[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
    />
  );
}
