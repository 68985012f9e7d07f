import {
  computeBounds,
  decodePolyline,
  type Inspection,
} from '@kerbline/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStyleHook, GRADE_COLORS, radii, useTheme } from '../../theme';
import { Icon } from '../common';
import { TrackSketch } from './TrackSketch';

const LINE_WIDTH = 2.5;

interface TrackThumbnailProps {
  inspection: Inspection;
  size: number;
}

/** The track, in its grade colours once it is analyzed. */
export function TrackThumbnail({
  inspection: { summary, trackPolylines },
  size,
}: TrackThumbnailProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const parts = summary?.overview.length
    ? summary.overview
    : trackPolylines.map(polyline => ({ polyline, band: null }));
  const lines = parts.map(({ polyline, band }) => ({
    positions: decodePolyline(polyline),
    color: band ? GRADE_COLORS[band].fill : colors.accent,
    width: LINE_WIDTH,
  }));
  const bounds = computeBounds(lines.flatMap(line => line.positions));
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      {bounds ? (
        <TrackSketch
          hasGrid
          lines={lines}
          bounds={bounds}
          size={size}
          padding={9}
        />
      ) : (
        <Icon name="route" size={22} color="onSurfaceVariant" />
      )}
    </View>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    frame: {
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: radii.inset,
      backgroundColor: colors.surfaceInset,
    },
  }),
);
