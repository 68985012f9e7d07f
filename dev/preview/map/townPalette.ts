import type { MapStyle } from '../../../src/platform/map/map';
import { MAP_PALETTES } from '../../../src/platform/map/mapPalette';

/** An area takes a colour between the listed ones, by its `shade`. */
export interface TownPalette {
  land: string;
  areas: Record<
    'housing' | 'industrial' | 'field' | 'forest' | 'park' | 'building',
    string[]
  >;
  water: string;
  road: string;
  majorRoad: string;
  roadOutline: string;
  label: string;
  labelHalo: string;
}

/** Imitates aerial imagery, which looks the same in light and dark. */
const SATELLITE_PALETTE: TownPalette = {
  land: '#56653F',
  areas: {
    housing: ['#4A5B3B', '#5D6749'],
    industrial: ['#74736C', '#858278'],
    field: ['#4F6B37', '#6F8145', '#A09762', '#75654A'],
    forest: ['#243A25', '#2E4629'],
    park: ['#47683A', '#557540'],
    building: ['#8D5644', '#A8715A', '#5C5E62', '#B9B6AE'],
  },
  water: '#2E4A4E',
  road: '#74767A',
  majorRoad: '#828488',
  roadOutline: '#9A9990',
  label: '#FFFFFF',
  labelHalo: '#22261F',
};

/** The drawn styles take their colours from the phone's map. */
export function getTownPalette(
  mapStyle: MapStyle,
  isDark: boolean,
): TownPalette {
  if (mapStyle === 'satellite') {
    return SATELLITE_PALETTE;
  }
  const { building, park, ...colors } =
    MAP_PALETTES[mapStyle][isDark ? 'dark' : 'light'];
  return {
    ...colors,
    areas: {
      housing: [colors.land],
      industrial: [colors.land],
      field: [`${park}20`, `${park}70`],
      forest: [park],
      park: [park],
      building: [building],
    },
    roadOutline: building,
    labelHalo: isDark ? colors.land : colors.road,
  };
}
