export interface Display {
  width: number;
  height: number;
  /** Safe-area insets in points: top, right, bottom, left. */
  insets: [number, number, number, number];
  fontScale: number;
}

const portrait: Display = {
  width: 390,
  height: 844,
  insets: [47, 0, 34, 0],
  fontScale: 1,
};

export const DISPLAYS = {
  portrait,
  landscape: { width: 844, height: 390, insets: [0, 47, 21, 47], fontScale: 1 },
  small: { width: 320, height: 568, insets: [20, 0, 0, 0], fontScale: 1 },
  largeText: { ...portrait, fontScale: 2 },
} satisfies Record<string, Display>;

export type DisplayName = keyof typeof DISPLAYS;
