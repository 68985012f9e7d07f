import { GRADE_BANDS } from '@kerbline/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createStyleHook, radii, spacing } from '../../theme';
import { Typography } from '../common';
import { GradeDot } from './GradeBadge';

/** The height that the legend covers at the top of its map. */
export const LEGEND_HEIGHT = 44;

const RATED_BANDS = GRADE_BANDS.filter(band => band !== 'notRated');

function LegendLabel({ text }: { text: string }): ReactElement {
  return (
    <Typography
      variant="caption"
      color="onSurfaceVariant"
      maxFontSizeMultiplier={1.2}
      numberOfLines={1}
    >
      {text}
    </Typography>
  );
}

export function GradeLegend({
  hasNotRated,
}: {
  hasNotRated: boolean;
}): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('results');
  return (
    <View accessible aria-label={t('map.legend')} style={styles.legend}>
      <View style={styles.pill}>
        <LegendLabel text={t('grades.veryGood')} />
        {RATED_BANDS.map(band => (
          <GradeDot key={band} band={band} />
        ))}
        <LegendLabel text={t('grades.veryPoor')} />
      </View>
      {hasNotRated && (
        <View style={[styles.pill, styles.notRated]}>
          <GradeDot band="notRated" />
          <LegendLabel text={t('grades.notRated')} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    legend: {
      position: 'absolute',
      top: spacing.sm,
      left: spacing.sm,
      right: spacing.sm,
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: spacing.xs,
      pointerEvents: 'none',
    },
    pill: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      flexShrink: 1,
      alignItems: 'center',
      gap: spacing.xs,
      paddingHorizontal: 10,
      paddingVertical: spacing.xs,
      borderRadius: radii.card,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    notRated: { paddingLeft: 5 },
  }),
);
