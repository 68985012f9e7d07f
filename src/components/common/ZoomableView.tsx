import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MOTION_DURATION_MS } from '../../theme';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;

interface ZoomableViewProps {
  children: ReactNode;
  /** A horizontal swipe while not zoomed: 1 asks for the next item, -1 for the previous one. */
  onSwipe?(step: 1 | -1): void;
  style?: StyleProp<ViewStyle>;
}

/** Pinch or double-tap to zoom, and drag to pan. Change its `key` to reset the zoom. */
export function ZoomableView({
  children,
  onSwipe,
  style,
}: ZoomableViewProps): ReactElement {
  const size = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const requestedOffset = useSharedValue({ x: 0, y: 0 });
  const offset = useDerivedValue(() => {
    const maxX = (size.get().width * (scale.get() - 1)) / 2;
    const maxY = (size.get().height * (scale.get() - 1)) / 2;
    const { x, y } = requestedOffset.get();
    return { x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  });

  const pinch = Gesture.Pinch().onChange(event => {
    scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE));
  });
  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(event => {
      requestedOffset.set({
        x: offset.get().x + event.changeX,
        y: offset.get().y + event.changeY,
      });
    })
    .onEnd(({ translationX }, isCompleted) => {
      if (
        onSwipe &&
        isCompleted &&
        scale.get() === 1 &&
        Math.abs(translationX) > MIN_SWIPE_DISTANCE
      ) {
        scheduleOnRN(onSwipe, translationX < 0 ? 1 : -1);
      }
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      const isZoomingIn = scale.get() === 1;
      if (isZoomingIn) {
        requestedOffset.set({
          x: (size.get().width / 2 - x) * (DOUBLE_TAP_SCALE - 1),
          y: (size.get().height / 2 - y) * (DOUBLE_TAP_SCALE - 1),
        });
      }
      scale.set(
        withTiming(isZoomingIn ? DOUBLE_TAP_SCALE : 1, {
          duration: MOTION_DURATION_MS,
        }),
      );
    });

  const contentStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offset.get().x },
      { translateY: offset.get().y },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View
        onLayout={({ nativeEvent: { layout } }) =>
          size.set({ width: layout.width, height: layout.height })
        }
        style={[styles.frame, style]}
      >
        <Animated.View style={[styles.content, contentStyle]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  content: { flex: 1 },
});
