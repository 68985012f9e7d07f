import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStyleHook, radii, spacing, type ColorName } from '../../theme';
import { Typography } from './Typography';

interface MetricTileProps {
  label: string;
  value: string;
  unit?: string;
  valueColor?: ColorName;
}

/** Tiles share the width of a row; give the row `flexWrap` for large text. */
export function MetricTile({
  label,
  value,
  unit,
  valueColor,
}: MetricTileProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      aria-label={[label, value, unit].filter(Boolean).join(' ')}
      style={styles.tile}
    >
      <Typography variant="caption" color="onSurfaceVariant">
        {label}
      </Typography>
      <View style={styles.quantity}>
        <Typography variant="metric" color={valueColor}>
          {value}
        </Typography>
        {unit !== undefined && (
          <Typography variant="caption" color="onSurfaceVariant">
            {unit}
          </Typography>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    tile: {
      flexGrow: 1,
      minWidth: '30%',
      paddingHorizontal: spacing.md,
      paddingVertical: 10,
      borderRadius: radii.inset,
      backgroundColor: colors.surfaceInset,
    },
    quantity: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
  }),
);
