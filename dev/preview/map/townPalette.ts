import type { MapStyle } from '../../../src/platform/map/map';

/** An area takes a colour between the listed ones, by its `shade`. */
export interface TownPalette {
  land: string;
  areas: Record<
    'residential' | 'industrial' | 'field' | 'forest' | 'park' | 'building',
    string[]
  >;
  water: string;
  road: string;
  roadOutline: string;
  label: string;
  labelHalo: string;
}

export function getTownPalette(
  mapStyle: MapStyle,
  isDark: boolean,
): TownPalette {
  return isDark
    ? {
        land: '#151917',
        areas: {
          residential: ['#191D1B'],
          industrial: ['#1C1E20'],
          field: ['#151B16'],
          forest: ['#14261A'],
          park: ['#16281C'],
          building: ['#262B28'],
        },
        water: '#14293D',
        road: '#3A403C',
        roadOutline: '#151917',
        label: '#A6AFA9',
        labelHalo: '#151917',
      }
    : {
        land: '#EEF1EC',
        areas: {
          residential: ['#EEF0EC'],
          industrial: ['#EBEAEE'],
          field: ['#E8EFE0'],
          forest: ['#C8E2C0'],
          park: ['#D4EACD'],
          building: ['#DDE1DB'],
        },
        water: '#B3D7F2',
        road: '#FFFFFF',
        roadOutline: '#DADFD8',
        label: '#56605A',
        labelHalo: '#FFFFFF',
      };
}
