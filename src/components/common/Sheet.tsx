import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import {
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '../../hooks/useBackButton';
import { sizes, spacing } from '../../theme';
import { RoundButton } from './RoundButton';
import { SheetBackground, SheetHandle } from './SheetSurface';
import { Typography } from './Typography';

export interface SheetProps {
  isVisible: boolean;
  title: string;
  subtitle?: string;
  /** Called when the user closes the sheet; the owner then sets `isVisible` to false. */
  onClose(): void;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
    />
  );
}

/** A modal bottom sheet as tall as its content. Text entry belongs on a screen, not in a sheet. */
export function Sheet({
  isVisible,
  title,
  subtitle,
  onClose,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);
  useBackButton(isVisible, onClose);

  // An open BottomSheetModal reads a shared value during render when `topInset` changes.
  const [topInset, setTopInset] = useState(insets.top);
  if (!isVisible && topInset !== insets.top) {
    setTopInset(insets.top);
  }

  useEffect(() => {
    if (!isVisible) {
      return;
    }
    const modal = modalRef;
    Keyboard.dismiss();
    modal.current?.present();
    isPresentedRef.current = true;
    return () => {
      // After `dismiss` on a sheet that the user has swiped down, the library ignores `present`.
      if (isPresentedRef.current) {
        modal.current?.dismiss();
      }
    };
  }, [isVisible]);

  function handleDismiss(): void {
    isPresentedRef.current = false;
    if (isVisible) {
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      topInset={topInset + spacing.sm}
      onDismiss={handleDismiss}
      backdropComponent={Backdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      style={{
        marginHorizontal: Math.max(0, (width - sizes.maxContentWidth) / 2),
      }}
    >
      <BottomSheetScrollView>
        <View
          aria-modal
          onAccessibilityEscape={onClose}
          style={[
            styles.content,
            { paddingBottom: insets.bottom + spacing.lg },
          ]}
        >
          <View style={styles.header}>
            <View style={styles.titles}>
              <Typography role="heading" variant="heading">
                {title}
              </Typography>
              {subtitle !== undefined && (
                <Typography variant="caption" color="onSurfaceVariant">
                  {subtitle}
                </Typography>
              )}
            </View>
            <RoundButton icon="xmark" label={t('close')} onPress={onClose} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.xs,
  },
  titles: { flex: 1 },
});
