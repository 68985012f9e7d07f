import type { GradeBand } from '@kerbline/contract';

export const lightColors = {
  background: '#F5F7F5',
  surface: '#FFFFFF',
  surfaceInset: '#EDF0ED',
  outline: '#DDE2DE',
  /** Borders that identify a control, such as an empty checkbox. */
  outlineStrong: '#7C867F',
  onSurface: '#101412',
  onSurfaceVariant: '#56605A',
  /** Fills that carry `onFill` text. */
  primary: '#0B7F2A',
  danger: '#CF2638',
  onFill: '#FFFFFF',
  /** Text and icon colours, each with a tint that it stays legible on. */
  accent: '#0A7728',
  accentTint: '#DFEFE2',
  info: '#1A5FB8',
  infoTint: '#E1ECFA',
  warning: '#9A5200',
  warningTint: '#F9EBD5',
  error: '#C22032',
  errorTint: '#FBE6E8',
  /** Behind `onFill` text on photos and maps. */
  overlay: 'rgba(11, 13, 12, 0.86)',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  background: '#0B0D0C',
  surface: '#171A18',
  surfaceInset: '#212522',
  outline: '#2E3330',
  outlineStrong: '#76807A',
  onSurface: '#F5F7F5',
  onSurfaceVariant: '#A6AFA9',
  accent: '#3DD264',
  accentTint: '#1C3623',
  info: '#7DB4FF',
  infoTint: '#1F2E41',
  warning: '#F5B84B',
  warningTint: '#3A311E',
  error: '#FF7B86',
  errorTint: '#3C2527',
};

export const TONES = {
  neutral: { foreground: 'onSurfaceVariant', background: 'surfaceInset' },
  success: { foreground: 'accent', background: 'accentTint' },
  info: { foreground: 'info', background: 'infoTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  error: { foreground: 'error', background: 'errorTint' },
} as const satisfies Record<
  string,
  { foreground: ColorName; background: ColorName }
>;
export type ToneName = keyof typeof TONES;

/** Fills that carry `onFill` text, the same in both themes. */
export const PRIORITY_COLORS = {
  low: '#66737F',
  medium: '#1F6FD6',
  high: '#B85400',
  urgent: '#CF2638',
};

interface GradeColors {
  /** Lines and bars. */
  fill: string;
  /** Behind `text`: darker than `fill` where white text needs that. */
  labelFill: string;
  text: string;
}

export const GRADE_COLORS: Record<GradeBand, GradeColors> = {
  1: { fill: '#2B7BE4', labelFill: '#2372DA', text: '#FFFFFF' },
  2: { fill: '#1E9E55', labelFill: '#178747', text: '#FFFFFF' },
  3: { fill: '#A9C93A', labelFill: '#A9C93A', text: '#000000' },
  4: { fill: '#F5A623', labelFill: '#F5A623', text: '#000000' },
  5: { fill: '#DC3545', labelFill: '#DC3545', text: '#FFFFFF' },
  notRated: { fill: '#8A938D', labelFill: '#6D7670', text: '#FFFFFF' },
};

/** Detection boxes on road images, the same in both themes. */
export const DAMAGE_BOX_COLORS = {
  selected: '#FFD043',
  other: '#FFFFFF',
  text: '#000000',
};
