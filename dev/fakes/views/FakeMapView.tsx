import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
  type ComponentType,
  type ReactElement,
} from 'react';
import { Pressable, View, type ViewProps } from 'react-native';
import type { MapViewport, MapViewProps } from '../../../src/platform/map/map';
import { computeViewport } from '../../../src/platform/map/viewport';

const MAP_SIZE = { width: 390, height: 600 };

/** A view whose additional props tests read, or call through `fireEvent`. */
const DataView = View as ComponentType<ViewProps & Record<string, unknown>>;

/** Renders the map's contents as elements that tests can query. */
export function FakeMapView({
  ref,
  initialTarget,
  mapStyle,
  isDark,
  accessibilityLabel,
  lines = [],
  circles = [],
  markers = [],
  onPress,
  onViewportChange,
  style,
}: MapViewProps): ReactElement {
  const [target, setTarget] = useState(initialTarget);
  const reportViewport = useEffectEvent((viewport: MapViewport) =>
    onViewportChange?.(viewport),
  );
  useImperativeHandle(ref, () => ({ moveTo: setTarget }), []);
  useEffect(() => {
    reportViewport(computeViewport(target, MAP_SIZE));
  }, [target]);

  return (
    <DataView
      testID="map"
      accessibilityLabel={accessibilityLabel}
      style={style}
      target={target}
      mapStyle={mapStyle}
      isDark={isDark}
      onMapPress={onPress}
      onMove={setTarget}
    >
      {lines.map(line => (
        <DataView key={line.id} testID="map-line" line={line} />
      ))}
      {circles.map(circle => (
        <DataView key={circle.id} testID="map-circle" circle={circle} />
      ))}
      {markers.map(marker => (
        <DataView
          key={marker.id}
          testID="map-marker"
          position={marker.position}
          onDragStart={marker.onDragStart}
          onDragEnd={marker.onDragEnd}
        >
          <Pressable
            accessibilityRole={marker.onPress ? 'button' : 'image'}
            accessibilityLabel={marker.accessibilityLabel}
            onPress={() => marker.onPress?.()}
          >
            {marker.content}
          </Pressable>
        </DataView>
      ))}
    </DataView>
  );
}
