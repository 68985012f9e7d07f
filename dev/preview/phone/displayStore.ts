import { Dimensions } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { DISPLAYS, type Display } from '../display';
import { scaleText } from './scaleText';

export const displayStore = createStore<Display>(() => DISPLAYS.portrait);

/** Applies the insets and the font scale of `displayStore` to the page. The embedding page sets the size. */
export function connectDisplay(): void {
  const getFontScale = (): number => displayStore.getState().fontScale;
  const textObserver = new MutationObserver(() => scaleText(getFontScale()));

  // react-native-web always reports fontScale 1. This listener runs before those of the app.
  Dimensions.addEventListener('change', dimensions => {
    dimensions.window.fontScale = getFontScale();
  });
  // The first `get` measures the window again, so it must precede the first change event.
  Dimensions.get('window');

  function applyDisplay({ insets, fontScale }: Display): void {
    document.documentElement.style.setProperty(
      '--insets',
      insets.map(inset => `${inset}px`).join(' '),
    );
    window.visualViewport?.dispatchEvent(new Event('resize'));
    scaleText(fontScale);
    if (fontScale === 1) {
      textObserver.disconnect();
    } else {
      textObserver.observe(document.body, {
        subtree: true,
        childList: true,
        attributeFilter: ['class'],
      });
    }
  }

  applyDisplay(displayStore.getState());
  displayStore.subscribe(applyDisplay);
}
