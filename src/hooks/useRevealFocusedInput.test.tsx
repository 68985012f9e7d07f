import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, TextInput } from 'react-native';
import { spacing } from '../theme';
import { useRevealFocusedInput } from './useRevealFocusedInput';

const VIEWPORT_HEIGHT = 300;
const INPUT_TOP = 400;
const INPUT_HEIGHT = 100;

function showKeyboard(scrollOffset) {
  const scrollView = { getNativeScrollRef: () => ({}), scrollTo: jest.fn() };
  const scrollRef = { current: scrollView };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_, onSuccess) => onSuccess(0, INPUT_TOP, 320, INPUT_HEIGHT),
  });
  const { onLayout, onScroll } = renderHook(() =>
    useRevealFocusedInput(scrollRef),
  ).result.current;
  onLayout({ nativeEvent: { layout: { height: VIEWPORT_HEIGHT } } });
  onScroll({ nativeEvent: { contentOffset: { y: scrollOffset } } });
  DeviceEventEmitter.emit('keyboardDidShow', {});
  return scrollView;
}

test('scrolls an input that the keyboard covers into view', () => {
  expect(showKeyboard(0).scrollTo).toHaveBeenCalledWith({
    y: INPUT_TOP + INPUT_HEIGHT + spacing.sm - VIEWPORT_HEIGHT,
  });
});

test('does not scroll when the input is visible', () => {
  expect(showKeyboard(INPUT_TOP).scrollTo).not.toHaveBeenCalled();
});
