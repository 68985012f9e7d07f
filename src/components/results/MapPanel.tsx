import BottomSheet from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SheetBackground, SheetHandle } from '../common';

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
  return (
    <BottomSheet
      accessible={false}
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      enablePanDownToClose={onClose !== undefined}
      onClose={onClose}
      backgroundStyle={styles.background}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      {children}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  background: { boxShadow: '0 -2px 16px rgba(0, 0, 0, 0.14)' },
});
