import BottomSheet from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SHEET_SURFACE_PROPS } from '../common';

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
      {...SHEET_SURFACE_PROPS}
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      enablePanDownToClose={onClose !== undefined}
      onClose={onClose}
      backgroundStyle={styles.background}
    >
      {children}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  background: { boxShadow: '0 -2px 16px rgba(0, 0, 0, 0.14)' },
});
