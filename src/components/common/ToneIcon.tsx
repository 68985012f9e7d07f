import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, TONES, useTheme, type ToneName } from '../../theme';
import { Icon, type IconName } from './Icon';

interface ToneIconProps {
  name: IconName;
  tone: ToneName;
  size: number;
}

/** An icon on a tinted circle. */
export function ToneIcon({ name, tone, size }: ToneIconProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: colors[background] },
      ]}
    >
      <Icon name={name} size={Math.round(size * 0.4)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
