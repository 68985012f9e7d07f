import {
  darkColors,
  GRADE_COLORS,
  lightColors,
  PRIORITY_COLORS,
  TONES,
} from './colors';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;
const SURFACES = ['background', 'surface', 'surfaceInset'];
const TEXT_COLORS = [
  'onSurface',
  'onSurfaceVariant',
  'accent',
  'info',
  'warning',
  'error',
];

function computeLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map(index => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('WCAG AA in the %s theme', (_name, colors) => {
  test.each(
    TEXT_COLORS.flatMap(text => SURFACES.map(surface => [text, surface])),
  )('%s text on %s', (text, surface) => {
    expect(
      computeContrast(colors[text], colors[surface]),
    ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(Object.values(TONES))(
    '$foreground text on its tint',
    ({ foreground, background }) => {
      expect(
        computeContrast(colors[foreground], colors[background]),
      ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );

  test.each(['primary', 'danger'])('button text on %s', fill => {
    expect(computeContrast(colors.onFill, colors[fill])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  test.each(SURFACES)('control borders on %s', surface => {
    expect(
      computeContrast(colors.outlineStrong, colors[surface]),
    ).toBeGreaterThanOrEqual(MIN_CONTROL_CONTRAST);
  });
});

test.each(Object.entries(PRIORITY_COLORS))(
  'WCAG AA on the %s priority badge',
  (_priority, fill) => {
    expect(computeContrast(lightColors.onFill, fill)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  },
);

test.each(Object.entries(GRADE_COLORS))(
  'WCAG AA on the badge of grade %s',
  (_band, { labelFill, text }) => {
    expect(computeContrast(text, labelFill)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  },
);
