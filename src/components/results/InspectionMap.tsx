import type { Bounds, GradeBand, Inspection, LatLng } from '@kerbline/contract';
import {
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCapturePositions } from '../../hooks/useResults';
import type {
  MapCircle,
  MapHandle,
  MapLine,
  MapViewport,
} from '../../platform/map/map';
import {
  listCapturePositions,
  MIN_CAPTURE_POINT_ZOOM,
  selectCapturePoints,
} from '../../services/results/capturePoints';
import type {
  GradedLine,
  SegmentLine,
} from '../../services/results/gradedLines';
import {
  computeMetresPerPoint,
  selectVisibleLines,
} from '../../services/results/visibleLines';
import { GRADE_COLORS, spacing, useTheme } from '../../theme';
import { RoundButton, ThemedMap } from '../common';
import { GradeLegend, LEGEND_HEIGHT } from './GradeLegend';
import { buildEndpointMarker, buildImageMarker } from './trackMarkers';

// With the 3 markers, the map has at most 300 overlays.
const MAX_LINE_COUNT = 180;
const MAX_CAPTURE_POINT_COUNT = 117;

const CAPTURE_POINT_RADIUS_PT = 2.2;
/** Close enough to show the capture points that the viewer steps along. */
const MIN_FOCUS_ZOOM = Math.ceil(MIN_CAPTURE_POINT_ZOOM);

export interface MapFocus {
  position: LatLng;
  band: GradeBand;
}

interface InspectionMapProps {
  inspection: Inspection;
  bounds: Bounds;
  /** Drawn until `segmentLines` exist. */
  overviewLines: readonly GradedLine[];
  segmentLines: readonly SegmentLine[] | undefined;
  /** The map marks and follows this position. */
  focus: MapFocus | null;
  bottomInset: number;
  onPress(position: LatLng, viewport: MapViewport): void;
}

export function InspectionMap({
  inspection,
  bounds,
  overviewLines,
  segmentLines,
  focus,
  bottomInset,
  onPress,
}: InspectionMapProps): ReactElement {
  const { t } = useTranslation('results');
  const { colors } = useTheme();
  const mapRef = useRef<MapHandle>(null);
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const isAnalyzed = inspection.status === 'analyzed';
  const isZoomedIn =
    viewport !== null && viewport.zoom >= MIN_CAPTURE_POINT_ZOOM;
  const trackLines = segmentLines ?? overviewLines;

  const unratedPositions = useCapturePositions(
    inspection,
    isZoomedIn && !isAnalyzed,
  );
  const capturePositions = useMemo(
    () => segmentLines?.flatMap(listCapturePositions) ?? unratedPositions ?? [],
    [segmentLines, unratedPositions],
  );
  const drawnLines = useMemo(
    () =>
      viewport
        ? selectVisibleLines(trackLines, viewport, MAX_LINE_COUNT).drawnLines
        : [],
    [trackLines, viewport],
  );
  const lines = useMemo(
    (): MapLine[] =>
      drawnLines.map(({ id, band, positions }) => ({
        id,
        positions,
        color: GRADE_COLORS[band].fill,
        width: isZoomedIn ? 10 : 6,
      })),
    [drawnLines, isZoomedIn],
  );
  const circles = useMemo((): MapCircle[] => {
    if (!viewport) {
      return [];
    }
    const radiusM = CAPTURE_POINT_RADIUS_PT * computeMetresPerPoint(viewport);
    return selectCapturePoints(
      capturePositions,
      viewport,
      MAX_CAPTURE_POINT_COUNT,
    ).map(({ index, position }) => ({
      id: `capture-${index}`,
      center: position,
      radiusM,
      color: colors.onFill,
      outlineColor: 'transparent',
    }));
  }, [capturePositions, colors, viewport]);

  const start = trackLines.at(0)?.positions.at(0);
  const end = trackLines.at(-1)?.positions.at(-1);
  const markers = [
    end && buildEndpointMarker('end', end, t('map.end')),
    start && buildEndpointMarker('start', start, t('map.start')),
    focus &&
      buildImageMarker(focus.band, focus.position, t('map.selectedImage')),
  ].flatMap(marker => marker ?? []);

  const centerOn = useEffectEvent((center: LatLng) =>
    mapRef.current?.moveTo({
      center,
      zoom: Math.max(viewport?.zoom ?? 0, MIN_FOCUS_ZOOM),
    }),
  );
  const focusPosition = focus?.position;
  useEffect(() => {
    if (focusPosition) {
      centerOn(focusPosition);
    }
  }, [focusPosition]);

  // A rotation changes the area that the panel leaves to the map.
  const [width, setWidth] = useState(0);
  const refitMap = useEffectEvent(() =>
    focusPosition
      ? centerOn(focusPosition)
      : mapRef.current?.moveTo({ bounds }),
  );
  useEffect(() => refitMap(), [width]);

  return (
    <View
      style={styles.map}
      onLayout={event => setWidth(event.nativeEvent.layout.width || width)}
    >
      <ThemedMap
        ref={mapRef}
        accessibilityLabel={t('map.label')}
        initialTarget={{ bounds }}
        padding={{ top: isAnalyzed ? LEGEND_HEIGHT : 0, bottom: bottomInset }}
        lines={lines}
        circles={circles}
        markers={markers}
        onPress={position => viewport && onPress(position, viewport)}
        onViewportChange={setViewport}
        style={styles.map}
      />
      {isAnalyzed && (
        <GradeLegend
          hasNotRated={
            !focus && drawnLines.some(({ band }) => band === 'notRated')
          }
        />
      )}
      {!focus && (
        <RoundButton
          icon="expand"
          label={t('map.showAll')}
          onPress={() => mapRef.current?.moveTo({ bounds })}
          style={[styles.showAll, { bottom: bottomInset + spacing.md }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  showAll: { position: 'absolute', right: spacing.lg },
});
