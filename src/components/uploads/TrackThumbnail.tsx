import {
  computeBounds,
  decodePolyline,
  type Inspection,
} from '@kerbline/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getOverview } from '../../services/results/gradedLines';
import { createStyleHook, GRADE_COLORS, radii } from '../../theme';
import { Icon } from '../common';
import { TrackSketch } from './TrackSketch';

const LINE_WIDTH = 2.5;

interface TrackThumbnailProps {
  inspection: Inspection;
  size: number;
}

/** The track, in its grade colours once it is analyzed. */
export function TrackThumbnail({
  inspection,
  size,
}: TrackThumbnailProps): ReactElement {
  const styles = useStyles();
  const lines = getOverview(inspection).map(({ polyline, band }) => ({
    positions: decodePolyline(polyline),
    color: GRADE_COLORS[band].fill,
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
