import type { Map as MapLibreMap, MapMouseEvent } from 'maplibre-gl';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapViewProps } from '../../../src/platform/map/map';
import {
  applyPalette,
  createTownMap,
  drawCircles,
  drawLines,
  getViewport,
  moveToTarget,
} from './townMap';
import { TownMapMarker } from './TownMapMarker';
import { getTownPalette } from './townPalette';

const MOVE_DURATION_MS = 300;

/** The preview's map: MapLibre over the generated town. */
export function TownMapView({
  ref,
  initialTarget,
  mapStyle,
  isDark,
  accessibilityLabel,
  isInteractive = true,
  padding,
  lines,
  circles,
  markers,
  onPress,
  onViewportChange,
  style,
}: MapViewProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const targetRef = useRef(initialTarget);
  const [map, setMap] = useState<MapLibreMap | null>(null);

  const reportViewport = useEffectEvent((newMap: MapLibreMap) =>
    onViewportChange?.(getViewport(newMap, padding)),
  );
  const showTarget = useEffectEvent((newMap: MapLibreMap) =>
    moveToTarget(newMap, targetRef.current, padding, 0),
  );
  const reportPress = useEffectEvent(
    ({ lngLat, originalEvent }: MapMouseEvent) => {
      if (originalEvent.target instanceof HTMLCanvasElement) {
        onPress?.({ ...lngLat });
      }
    },
  );

  useEffect(() => {
    const newMap = createTownMap(containerRef.current!, isInteractive);
    newMap.on('click', event => reportPress(event));
    newMap.on('style.load', () => {
      newMap.resize().on('moveend', () => reportViewport(newMap));
      showTarget(newMap);
      setMap(newMap);
    });
    return () => {
      setMap(null);
      newMap.remove();
    };
  }, [isInteractive]);

  useEffect(() => {
    if (map) {
      applyPalette(map, getTownPalette(mapStyle, isDark));
    }
  }, [map, mapStyle, isDark]);

  useEffect(() => {
    if (map) {
      drawLines(map, lines);
      drawCircles(map, circles);
    }
  }, [map, lines, circles]);

  useImperativeHandle(ref, () => ({
    moveTo(target) {
      targetRef.current = target;
      if (map) {
        moveToTarget(map, target, padding, MOVE_DURATION_MS);
      }
    },
  }));

  return (
    <View style={[styles.frame, style]} aria-label={accessibilityLabel}>
      <div ref={containerRef} className="town-map" />
      {map &&
        markers?.map((marker, index) => (
          <TownMapMarker key={marker.id} map={map} zIndex={index} {...marker} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
