import { useEffect, useRef, type RefObject } from 'react';
import {
  Keyboard,
  TextInput,
  type ScrollView,
  type ScrollViewProps,
} from 'react-native';
import { spacing } from '../theme';

/**
 * Scrolls the focused input into view after the keyboard has shrunk its scroll view, which takes
 * the returned props. Android does this by itself, and iOS only for single-line inputs.
 */
export function useRevealFocusedInput(
  scrollRef: RefObject<ScrollView | null>,
): Pick<ScrollViewProps, 'onLayout' | 'onScroll' | 'scrollEventThrottle'> {
  const viewportRef = useRef({ top: 0, height: 0 });

  useEffect(() => {
    function revealContentY(contentY: number): void {
      const { top, height } = viewportRef.current;
      if (contentY > top + height) {
        scrollRef.current?.scrollTo({ y: contentY - height });
      }
    }

    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const scrollView = scrollRef.current?.getNativeScrollRef();
      if (scrollView) {
        // The callback is not called for an input outside `scrollView`.
        TextInput.State.currentlyFocusedInput()?.measureLayout(
          scrollView,
          (_left, top, _width, height) =>
            revealContentY(top + height + spacing.sm),
        );
      }
    });
    return () => subscription.remove();
  }, [scrollRef]);

  return {
    scrollEventThrottle: 16,
    onLayout({ nativeEvent }) {
      viewportRef.current.height = nativeEvent.layout.height;
    },
    onScroll({ nativeEvent }) {
      viewportRef.current.top = nativeEvent.contentOffset.y;
    },
  };
}
