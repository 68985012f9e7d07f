import { Platform } from 'react-native';
import type { MapStyleElement, MapType } from 'react-native-maps';
import type { MapStyle } from './map';
import { MAP_PALETTES, type MapPalette } from './mapPalette';

interface MapAppearance {
  mapType: MapType;
  customMapStyle: MapStyleElement[];
  userInterfaceStyle: 'light' | 'dark';
}

function buildGoogleStyle(palette: MapPalette): MapStyleElement[] {
  const hidden = { visibility: 'off' };
  const rules: [featureType: string, elementType: string, styler: object][] = [
    ['all', 'geometry', { color: palette.land }],
    ['all', 'labels.icon', hidden],
    ['all', 'labels.text.fill', { color: palette.label }],
    ['all', 'labels.text.stroke', { color: palette.land }],
    ['landscape.man_made', 'geometry.stroke', { color: palette.building }],
    ['poi', 'labels', hidden],
    ['poi.park', 'geometry', { color: palette.park }],
    ['road', 'geometry.fill', { color: palette.road }],
    ['road', 'geometry.stroke', { color: palette.building }],
    ['road.arterial', 'geometry.fill', { color: palette.majorRoad }],
    ['road.highway', 'geometry.fill', { color: palette.majorRoad }],
    ['transit', 'all', hidden],
    ['water', 'geometry', { color: palette.water }],
  ];
  return rules.map(([featureType, elementType, styler]) => ({
    featureType,
    elementType,
    stylers: [styler],
  }));
}

/** Google Maps takes the bundled palettes. Apple Maps offers only its own map types. */
export function getMapAppearance(
  mapStyle: MapStyle,
  isDark: boolean,
): MapAppearance {
  const userInterfaceStyle = isDark ? 'dark' : 'light';
  if (mapStyle === 'satellite') {
    return { mapType: 'hybrid', customMapStyle: [], userInterfaceStyle };
  }
  if (Platform.OS === 'ios') {
    const mapType = mapStyle === 'muted' ? 'mutedStandard' : 'standard';
    return { mapType, customMapStyle: [], userInterfaceStyle };
  }
  return {
    mapType: 'standard',
    customMapStyle: buildGoogleStyle(
      MAP_PALETTES[mapStyle][userInterfaceStyle],
    ),
    userInterfaceStyle,
  };
}
