import {
  Fragment,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import type { MapLine, MapTarget, MapViewProps } from './map';
import { getMapAppearance } from './nativeMapAppearance';
import { toPosition, toRegion, toViewport } from './nativeMapGeometry';
import {
  NativeMapCircle,
  NativeMapLine,
  NativeMapMarker,
} from './NativeMapOverlays';
import { computeViewport, type MapSize } from './viewport';

const MOVE_DURATION_MS = 350;

/**
 * Apple Maps ignores an overlay's `zIndex` and draws each added or changed one on top, so there all
 * overlays are remounted in order when the lines change.
 */
function buildOverlayKey(lines: readonly MapLine[]): string | undefined {
  return Platform.OS === 'ios'
    ? lines
        .map(line => [line.id, line.positions.length, line.color, line.width])
        .join()
    : undefined;
}

interface MeasuredMapProps extends Omit<MapViewProps, 'ref' | 'style'> {
  size: MapSize;
  requestedTarget: MapTarget | null;
}

function MeasuredMap({
  size,
  requestedTarget,
  initialTarget,
  mapStyle,
  isDark,
  accessibilityLabel,
  isInteractive = true,
  padding = { top: 0, bottom: 0 },
  lines = [],
  circles = [],
  markers = [],
  onPress,
  onViewportChange,
}: MeasuredMapProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const moveDurationMs = useReducedMotion() ? 0 : MOVE_DURATION_MS;
  const visibleSize = {
    width: size.width,
    height: Math.max(1, size.height - padding.top - padding.bottom),
  };
  const [initialViewport] = useState(() =>
    computeViewport(initialTarget, visibleSize),
  );

  // Apple Maps ignores a camera's zoom, so every target becomes a region.
  const animateToTarget = useEffectEvent((target: MapTarget) =>
    mapRef.current?.animateToRegion(
      toRegion(computeViewport(target, visibleSize)),
      moveDurationMs,
    ),
  );
  // The native map drops commands until it is ready.
  useEffect(() => {
    if (isReady && requestedTarget) {
      animateToTarget(requestedTarget);
    }
  }, [isReady, requestedTarget]);

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      {...getMapAppearance(mapStyle, isDark)}
      accessibilityLabel={accessibilityLabel}
      initialRegion={toRegion(initialViewport)}
      mapPadding={{ ...padding, left: 0, right: 0 }}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      poiClickEnabled={false}
      showsIndoors={false}
      showsPointsOfInterests={false}
      onMapReady={() => {
        // Android repeats this event when the view is attached again.
        if (!isReady) {
          setIsReady(true);
          onViewportChange?.(initialViewport);
        }
      }}
      onRegionChangeComplete={region =>
        onViewportChange?.(toViewport(region, size.width))
      }
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') {
          onPress?.(toPosition(nativeEvent.coordinate));
        }
      }}
    >
      <Fragment key={buildOverlayKey(lines)}>
        {lines.map((line, index) => (
          <NativeMapLine key={line.id} line={line} zIndex={index} />
        ))}
        {circles.map(circle => (
          <NativeMapCircle
            key={circle.id}
            circle={circle}
            zIndex={lines.length}
          />
        ))}
      </Fragment>
      {markers.map((marker, index) => (
        <NativeMapMarker key={marker.id} marker={marker} zIndex={index} />
      ))}
    </MapView>
  );
}

/** Mounts the map after layout, because a zoom level converts to a region only at a known size. */
export function NativeMapView({
  ref,
  style,
  ...props
}: MapViewProps): ReactElement {
  const [size, setSize] = useState<MapSize | null>(null);
  const [requestedTarget, setRequestedTarget] = useState<MapTarget | null>(
    null,
  );
  useImperativeHandle(
    ref,
    // The copy makes a repeated target move the map again.
    () => ({ moveTo: target => setRequestedTarget({ ...target }) }),
    [],
  );

  return (
    <View
      style={[styles.frame, style]}
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width > 0 && layout.height > 0) {
          setSize(layout);
        }
      }}
    >
      {size && (
        <MeasuredMap {...props} size={size} requestedTarget={requestedTarget} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
