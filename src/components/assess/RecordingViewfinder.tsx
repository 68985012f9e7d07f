import { useState, type ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useStore } from 'zustand';
import { useRoadName } from '../../hooks/useRoadName';
import { usePlatformViews, useUserServices } from '../../hooks/useServices';
import type { RecordingSnapshot } from '../../services/recording/recordingState';
import { darkColors, spacing, ThemeContext, themes } from '../../theme';
import { Icon } from '../common';
import { BlockerCard } from './BlockerCard';
import { MiniMap } from './MiniMap';
import { OverlayPill } from './OverlayPill';
import { RecordingState } from './RecordingState';
import { RecordingWarnings } from './RecordingWarnings';

const MAX_MINI_MAP_SIZE = 120;
const MIN_MINI_MAP_SIZE = 64;

interface RecordingViewfinderProps {
  recording: RecordingSnapshot;
  style?: StyleProp<ViewStyle>;
}

/** Fills the height that the state and the warnings leave, and is absent when that is too little. */
function LocationOverlay({
  recording: { position, trackLines },
}: RecordingViewfinderProps): ReactElement {
  const [height, setHeight] = useState(MAX_MINI_MAP_SIZE);
  const roadName = useRoadName(position);
  const center = position ?? trackLines.at(-1)?.at(-1);
  const size = Math.min(MAX_MINI_MAP_SIZE, height - spacing.xs);
  return (
    <View
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      style={styles.fill}
    >
      {center && size >= MIN_MINI_MAP_SIZE && (
        <View style={styles.location}>
          <MiniMap center={center} trackLines={trackLines} size={size} />
          {roadName !== null && <OverlayPill label={roadName} />}
        </View>
      )}
    </View>
  );
}

/** The camera that takes the images, under the recording's state. It is dark in both themes. */
export function RecordingViewfinder({
  recording,
  style,
}: RecordingViewfinderProps): ReactElement {
  const { CameraView } = usePlatformViews();
  const { readiness, recorder } = useUserServices();
  const { blocker, cameraPermission } = useStore(readiness.store);
  return (
    <ThemeContext value={themes.dark}>
      <View style={[styles.frame, style]}>
        {cameraPermission === 'granted' && (
          <CameraView
            key={recording.cameraRestartCount}
            isActive={recording.isCameraActive}
            onCameraChange={recorder.setCamera}
            onError={() => recorder.setCamera(null)}
            style={StyleSheet.absoluteFill}
          />
        )}
        {!recording.isCameraActive && (
          <View
            style={[StyleSheet.absoluteFill, styles.frame, styles.cameraOff]}
          >
            <Icon name="video-slash" size={56} color="outlineStrong" />
          </View>
        )}
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.overlay}
        >
          {blocker ? (
            <BlockerCard blocker={blocker} />
          ) : (
            <>
              <RecordingState recording={recording} />
              <RecordingWarnings recording={recording} />
              <LocationOverlay recording={recording} />
            </>
          )}
        </ScrollView>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: darkColors.outline },
  cameraOff: { alignItems: 'center', justifyContent: 'center' },
  overlay: { flexGrow: 1, gap: 6, padding: spacing.md },
  fill: { flex: 1 },
  location: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row-reverse',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
