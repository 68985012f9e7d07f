export interface MapPalette {
  land: string;
  park: string;
  building: string;
  water: string;
  road: string;
  majorRoad: string;
  label: string;
}

/** Low in contrast, so that grade colours and pins stand out. */
export const MAP_PALETTES: Record<
  'standard' | 'muted',
  Record<'light' | 'dark', MapPalette>
> = {
  standard: {
    light: {
      land: '#ECEFE9',
      park: '#D5E8CF',
      building: '#DFE2DB',
      water: '#BFDCF2',
      road: '#FFFFFF',
      majorRoad: '#FFFFFF',
      label: '#56605A',
    },
    dark: {
      land: '#171B19',
      park: '#16271C',
      building: '#222724',
      water: '#14263A',
      road: '#333A36',
      majorRoad: '#434B46',
      label: '#A6AFA9',
    },
  },
  muted: {
    light: {
      land: '#EFF0EF',
      park: '#E6E8E6',
      building: '#E4E5E4',
      water: '#D8DDE0',
      road: '#FFFFFF',
      majorRoad: '#FFFFFF',
      label: '#626964',
    },
    dark: {
      land: '#141615',
      park: '#181A19',
      building: '#1C1F1D',
      water: '#0E1113',
      road: '#2B2F2D',
      majorRoad: '#383D3A',
      label: '#98A09B',
    },
  },
};
