/**
 * Applies the system's text size, which react-native-web lacks. `data-max-font-scale` mirrors
 * each text's `maxFontSizeMultiplier`; see server/nativeSourcePlugin.mts.
 */
export function scaleText(fontScale: number): void {
  const elements = [
    ...document.querySelectorAll<HTMLElement>('[data-max-font-scale]'),
  ];
  elements.forEach(element => delete element.dataset.isScaled);
  if (fontScale === 1) {
    return;
  }
  // All reads precede all writes, so that nested text is scaled once.
  const measurements = elements.map(element => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });
  for (const { element, fontSize, lineHeight } of measurements) {
    const factor = Math.min(fontScale, Number(element.dataset.maxFontScale));
    const scaleLength = (length: string): string =>
      length === 'normal' ? length : `calc(${length} * ${factor})`;
    element.style.setProperty('--scaled-font-size', scaleLength(fontSize));
    element.style.setProperty('--scaled-line-height', scaleLength(lineHeight));
    element.dataset.isScaled = 'true';
  }
}
