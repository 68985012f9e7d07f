import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  useEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useRequiredContext } from '../../hooks/useRequiredContext';

const SheetCountContext = createContext<Dispatch<
  SetStateAction<number>
> | null>(null);

/** Hosts the sheets above `children`, which screen readers skip while a sheet is open. */
export function SheetProvider({ children }: PropsWithChildren): ReactElement {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  return (
    <SheetCountContext value={setOpenSheetCount}>
      <BottomSheetModalProvider>
        {/* Without `collapsable`, each change of `aria-hidden` would reparent the native screens. */}
        <View
          collapsable={false}
          aria-hidden={openSheetCount > 0}
          style={styles.screens}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </SheetCountContext>
  );
}

/** Counts the caller as an open sheet while `isOpen`. */
export function useSheetRegistration(isOpen: boolean): void {
  const setOpenSheetCount = useRequiredContext(
    SheetCountContext,
    'SheetCountContext',
  );
  useEffect(() => {
    if (!isOpen) {
      return;
    }
    setOpenSheetCount(count => count + 1);
    return () => setOpenSheetCount(count => count - 1);
  }, [isOpen, setOpenSheetCount]);
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
