import { Marker, type Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import type { MapMarker } from '../../../src/platform/map/map';

export function TownMapMarker({
  map,
  zIndex,
  position: { lat, lng },
  content,
  accessibilityLabel,
  onPress,
  onDragEnd,
}: MapMarker & { map: MapLibreMap; zIndex: number }): ReactElement {
  const [marker] = useState(
    () => new Marker({ element: document.createElement('div') }),
  );
  const isDraggable = onDragEnd !== undefined;
  const reportPosition = useEffectEvent(() =>
    onDragEnd?.({ ...marker.getLngLat() }),
  );

  useEffect(() => {
    marker.setLngLat({ lat, lng });
    marker.getElement().style.zIndex = String(zIndex);
  }, [marker, lat, lng, zIndex]);

  useEffect(() => {
    marker.setDraggable(isDraggable).addTo(map);
    const subscription = marker.on('dragend', () => reportPosition());
    return () => {
      subscription.unsubscribe();
      marker.remove();
    };
  }, [marker, map, isDraggable]);

  return createPortal(
    <div
      role={onPress ? 'button' : 'img'}
      aria-label={accessibilityLabel}
      onClick={() => onPress?.()}
    >
      {content}
    </div>,
    marker.getElement(),
  );
}
