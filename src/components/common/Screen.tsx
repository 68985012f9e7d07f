import {
  useRef,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRevealFocusedInput } from '../../hooks/useRevealFocusedInput';
import { createStyleHook, sizes, spacing } from '../../theme';

interface ScreenProps {
  header?: ReactNode;
  /** The screen's main action. It stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** False for a map, camera or list, which fills the screen and applies the bottom inset itself. */
  isScrollable?: boolean;
  /** Suspends scrolling while a child is dragged. */
  isScrollLocked?: boolean;
  scrollRef?: RefObject<ScrollView | null>;
  children: ReactNode;
}

/** The frame of every screen outside the tabs: safe areas, keyboard avoidance and scrolling. */
export function Screen({
  header,
  footer,
  isScrollable = true,
  isScrollLocked = false,
  scrollRef: providedScrollRef,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const defaultScrollRef = useRef<ScrollView>(null);
  const scrollRef = providedScrollRef ?? defaultScrollRef;
  const revealProps = useRevealFocusedInput(scrollRef);
  const bottomPadding = { paddingBottom: Math.max(insets.bottom, spacing.lg) };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.screen,
        {
          paddingTop: Math.max(insets.top, spacing.xs),
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {header}
      {isScrollable ? (
        <ScrollView
          ref={scrollRef}
          {...revealProps}
          scrollEnabled={!isScrollLocked}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.column,
            styles.scrollContent,
            !footer && bottomPadding,
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.screen}>{children}</View>
      )}
      {footer ? (
        <View style={[styles.column, styles.footer, bottomPadding]}>
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    column: {
      width: '100%',
      maxWidth: sizes.maxContentWidth,
      alignSelf: 'center',
      paddingHorizontal: spacing.lg,
    },
    scrollContent: { flexGrow: 1, gap: spacing.md, paddingBottom: spacing.lg },
    footer: { gap: spacing.sm, paddingTop: spacing.sm },
  }),
);
