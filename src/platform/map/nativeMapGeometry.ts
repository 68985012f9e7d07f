import type { LatLng } from '@kerbline/contract';
import type { LatLng as Coordinate, Region } from 'react-native-maps';
import type { MapViewport } from './map';
import { computeZoom } from './viewport';

export function toCoordinate({ lat, lng }: LatLng): Coordinate {
  return { latitude: lat, longitude: lng };
}

export function toPosition({ latitude, longitude }: Coordinate): LatLng {
  return { lat: latitude, lng: longitude };
}

export function toRegion({ bounds }: MapViewport): Region {
  return {
    latitude: (bounds.north + bounds.south) / 2,
    longitude: (bounds.east + bounds.west) / 2,
    latitudeDelta: bounds.north - bounds.south,
    longitudeDelta: bounds.east - bounds.west,
  };
}

export function toViewport(region: Region, mapWidth: number): MapViewport {
  // Android reports a negative span when the view crosses the antimeridian.
  const longitudeSpanDeg =
    region.longitudeDelta + (region.longitudeDelta < 0 ? 360 : 0);
  const isWrapped = longitudeSpanDeg !== region.longitudeDelta;
  return {
    bounds: {
      south: Math.max(-90, region.latitude - region.latitudeDelta / 2),
      north: Math.min(90, region.latitude + region.latitudeDelta / 2),
      west: isWrapped
        ? -180
        : Math.max(-180, region.longitude - longitudeSpanDeg / 2),
      east: isWrapped
        ? 180
        : Math.min(180, region.longitude + longitudeSpanDeg / 2),
    },
    zoom: computeZoom(longitudeSpanDeg, mapWidth),
  };
}
