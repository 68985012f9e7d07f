import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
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
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBackButton } from '../../hooks/useBackButton';
import { sizes, spacing } from '../../theme';
import { RoundButton } from './RoundButton';
import { useSheetRegistration } from './SheetProvider';
import { SHEET_SURFACE_PROPS } from './SheetSurface';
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
    <View aria-hidden style={styles.backdrop}>
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={0.6}
      />
    </View>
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
  const { width, height } = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);
  // The Bluetooth button can open another screen at any time, which the sheet must not cover.
  const isOpen = useIsFocused() && isVisible;
  useBackButton(isOpen, onClose);
  useSheetRegistration(isOpen);
  useAnnouncement(isOpen ? title : null);

  // An open BottomSheetModal reads a shared value during render when `topInset` changes.
  const [topInset, setTopInset] = useState(insets.top);
  if (!isOpen && topInset !== insets.top) {
    setTopInset(insets.top);
  }

  useEffect(() => {
    if (!isOpen) {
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
  }, [isOpen]);

  function handleDismiss(): void {
    isPresentedRef.current = false;
    if (isVisible) {
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      {...SHEET_SURFACE_PROPS}
      topInset={topInset}
      // After a rotation, the library does not move a sheet that would fill its whole container.
      maxDynamicContentSize={height - topInset - spacing.sm}
      onDismiss={handleDismiss}
      backdropComponent={Backdrop}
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
  backdrop: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.xs,
  },
  titles: { flex: 1 },
});
