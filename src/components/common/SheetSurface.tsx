import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStyleHook, radii } from '../../theme';

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.background, style]} />;
}

function SheetHandle(): ReactElement {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

/** Replaces the library's defaults, which screen readers announce as an English "Bottom Sheet" slider. */
export const SHEET_SURFACE_PROPS = {
  accessible: false,
  accessibilityLabel: null,
  accessibilityRole: null,
  backgroundComponent: SheetBackground,
  handleComponent: SheetHandle,
};

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    background: {
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      backgroundColor: colors.surface,
      pointerEvents: 'none',
    },
    handle: {
      alignSelf: 'center',
      width: 40,
      height: 4,
      margin: 10,
      borderRadius: radii.full,
      backgroundColor: colors.outline,
    },
  }),
);
