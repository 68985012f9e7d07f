import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStyleHook, radii, spacing } from '../../../theme';
import { Typography } from '../../common';

interface BarChartRowProps {
  symbol: ReactNode;
  label: string;
  value: string;
  /** The filled part of the bar, 0 to 1. */
  fraction: number;
  color: string;
}

export function BarChartRow({
  symbol,
  label,
  value,
  fraction,
  color,
}: BarChartRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible aria-label={`${label}, ${value}`} style={styles.row}>
      {symbol}
      <View style={styles.body}>
        <View style={styles.texts}>
          <Typography style={styles.label}>{label}</Typography>
          <Typography variant="label">{value}</Typography>
        </View>
        <View style={styles.track}>
          <View
            style={[
              styles.fill,
              { width: `${fraction * 100}%`, backgroundColor: color },
            ]}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingVertical: spacing.xs,
    },
    body: { flex: 1, gap: spacing.xs },
    texts: { flexDirection: 'row', gap: spacing.sm },
    label: { flex: 1 },
    track: {
      height: 6,
      borderRadius: radii.full,
      backgroundColor: colors.surfaceInset,
    },
    fill: { height: '100%', borderRadius: radii.full },
  }),
);
