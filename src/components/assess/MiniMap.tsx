import { buildBoundsAround, type LatLng } from '@kerbline/contract';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Circle } from 'react-native-svg';
import type { RecordingSnapshot } from '../../services/recording/recordingState';
import { createStyleHook, radii, useTheme } from '../../theme';
import { useSurroundingLines } from '../results/network/useSurroundingLines';
import { TrackSketch } from '../uploads/TrackSketch';

const RADIUS_M = 300;

interface MiniMapProps extends Pick<RecordingSnapshot, 'trackLines'> {
  center: LatLng;
  size: number;
}

/** The track around the vehicle, north up. It is redrawn at each fix, not at each image. */
export const MiniMap = memo(
  ({ center, trackLines, size }: MiniMapProps): ReactElement => {
    const styles = useStyles();
    const { t } = useTranslation('assess');
    const { colors } = useTheme();
    const bounds = buildBoundsAround(center, RADIUS_M);
    const surroundingLines = useSurroundingLines(center, RADIUS_M);
    const lines = trackLines.map(positions => ({
      positions,
      color: colors.accent,
      width: 4,
    }));
    return (
      <View
        accessible
        role="img"
        aria-label={t('miniMap')}
        style={styles.frame}
      >
        <TrackSketch
          lines={[...surroundingLines, ...lines]}
          bounds={bounds}
          size={size}
          padding={0}
        >
          <Circle
            cx={size / 2}
            cy={size / 2}
            r={6}
            fill={colors.info}
            stroke={colors.onFill}
            strokeWidth={2}
          />
        </TrackSketch>
      </View>
    );
  },
);

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    frame: {
      overflow: 'hidden',
      borderRadius: radii.card,
      borderWidth: 2,
      borderColor: colors.onFill,
      backgroundColor: colors.surface,
    },
  }),
);
