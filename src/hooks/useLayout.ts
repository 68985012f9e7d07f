import { useWindowDimensions } from 'react-native';

const NARROW_WIDTH = 340;
const SHORT_HEIGHT = 700;

export interface Layout {
  isLandscape: boolean;
  /** A small phone or large text: content that normally shares a line should stack. */
  isNarrow: boolean;
  /** A small phone, or any phone in landscape. */
  isShort: boolean;
}

export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isLandscape: width > height,
    isNarrow: width / fontScale < NARROW_WIDTH,
    isShort: height < SHORT_HEIGHT,
  };
}
