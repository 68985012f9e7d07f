import BottomSheet from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { createStyleHook, radii } from '../../theme';

interface MapPanelProps {
  /** Heights in ascending order; the panel opens at the first. */
  snapPoints: number[];
  /** Lets the user drag the panel shut. */
  onClose?(): void;
  children: ReactNode;
}

/** A bottom sheet that leaves the map behind it usable. */
export function MapPanel({
  snapPoints,
  onClose,
  children,
}: MapPanelProps): ReactElement {
  const styles = useStyles();
  return (
    <BottomSheet
      accessible={false}
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      enablePanDownToClose={onClose !== undefined}
      onClose={onClose}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
    >
      {children}
    </BottomSheet>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    background: {
      borderRadius: 0,
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      backgroundColor: colors.surface,
      boxShadow: '0 -2px 16px rgba(0, 0, 0, 0.14)',
    },
    handle: { width: 40, backgroundColor: colors.outline },
  }),
);
