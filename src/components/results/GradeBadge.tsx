import { getGradeBand, type GradeBand } from '@kerbline/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GRADE_COLORS, radii } from '../../theme';
import { Badge, Typography } from '../common';
import { useResultLabels } from './useResultLabels';

export function GradeBadge({ grade }: { grade: number | null }): ReactElement {
  const { formatGrade } = useResultLabels();
  const { labelFill, text } = GRADE_COLORS[getGradeBand(grade)];
  return <Badge label={formatGrade(grade)} fill={labelFill} textColor={text} />;
}

interface GradeDotProps {
  band: GradeBand;
  /** Defaults to the band's number. */
  label?: string;
  size?: number;
}

/** Decorative: the text beside it names the grade for screen readers. */
export function GradeDot({
  band,
  label = band === 'notRated' ? '–' : band,
  size = 22,
}: GradeDotProps): ReactElement {
  const { labelFill, text } = GRADE_COLORS[band];
  return (
    <View
      aria-hidden
      style={[
        styles.dot,
        { width: size, height: size, backgroundColor: labelFill },
      ]}
    >
      <Typography
        variant="captionStrong"
        maxFontSizeMultiplier={1}
        style={{ color: text }}
      >
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  dot: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
