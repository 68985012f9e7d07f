import { GRADE_BANDS, type AnalysisSummary } from '@kerbline/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { GRADE_COLORS, radii } from '../../theme';

interface GradeBarProps extends Pick<AnalysisSummary, 'metresByGrade'> {
  style?: StyleProp<ViewStyle>;
}

/** Each grade's share of the length. Decorative: the text beside it gives the grade. */
export function GradeBar({
  metresByGrade,
  style,
}: GradeBarProps): ReactElement {
  return (
    <View aria-hidden style={[styles.bar, style]}>
      {GRADE_BANDS.filter(band => metresByGrade[band] > 0).map(band => (
        <View
          key={band}
          style={[
            styles.band,
            {
              flexGrow: metresByGrade[band],
              backgroundColor: GRADE_COLORS[band].fill,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: 2,
    height: 8,
    overflow: 'hidden',
    borderRadius: radii.full,
  },
  band: { minWidth: 3 },
});
