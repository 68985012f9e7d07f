import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Circle, Marker, Polyline } from 'react-native-maps';
import type { MapCircle, MapLine, MapMarker } from './map';
import { toCoordinate, toPosition } from './nativeMapGeometry';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
/** Android rasterizes a tracked marker every 40 ms, so tracking ends once the content is drawn. */
const TRACKING_DURATION_MS = 500;

export function NativeMapLine({
  line: { positions, color, width },
  zIndex,
}: {
  line: MapLine;
  zIndex: number;
}): ReactElement {
  const coordinates = useMemo(() => positions.map(toCoordinate), [positions]);
  return (
    <Polyline
      coordinates={coordinates}
      strokeColor={color}
      strokeWidth={width}
      lineCap="round"
      lineJoin="round"
      zIndex={zIndex}
    />
  );
}

export function NativeMapCircle({
  circle,
  zIndex,
}: {
  circle: MapCircle;
  zIndex: number;
}): ReactElement {
  return (
    <Circle
      center={toCoordinate(circle.center)}
      radius={circle.radiusM}
      fillColor={circle.color}
      strokeColor={circle.outlineColor}
      strokeWidth={1}
      zIndex={zIndex}
    />
  );
}

export function NativeMapMarker({
  marker,
  zIndex,
}: {
  marker: MapMarker;
  zIndex: number;
}): ReactElement {
  const [isTracking, setIsTracking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsTracking(false), TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      identifier={marker.id}
      coordinate={toCoordinate(marker.position)}
      anchor={CENTER_ANCHOR}
      zIndex={zIndex}
      tracksViewChanges={isTracking}
      accessibilityLabel={marker.accessibilityLabel}
      stopPropagation
      draggable={marker.onDragEnd !== undefined}
      onPress={() => marker.onPress?.()}
      onDragStart={() => marker.onDragStart?.()}
      onDragEnd={event =>
        marker.onDragEnd?.(toPosition(event.nativeEvent.coordinate))
      }
    >
      <View
        collapsable={false}
        accessible
        accessibilityRole={marker.onPress ? 'button' : 'image'}
        accessibilityLabel={marker.accessibilityLabel}
      >
        {marker.content}
      </View>
    </Marker>
  );
}
