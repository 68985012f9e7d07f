// The library's own background and handle are announced by screen readers, in English.
import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStyleHook, radii } from '../../theme';

export function SheetBackground({
  style,
}: BottomSheetBackgroundProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.background, style]} />;
}

export function SheetHandle(): ReactElement {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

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
