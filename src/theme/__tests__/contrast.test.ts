import { darkColors, fixedColors, gradients, lightColors } from '../tokens';
import { TONES } from '../tones';

/** Relative luminance, as WCAG 2 defines it. */
function getLuminance(hexColor: string) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((pair) => {
    const value = parseInt(pair, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor: string, secondColor: string) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_PAIRS = [
  ...Object.values(TONES),
  ...['text', 'textMuted', 'primary', 'warning', 'danger'].flatMap((foreground) =>
    ['page', 'surface'].map((background) => ({ foreground, background })),
  ),
];

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('in %s mode', (_scheme, colors) => {
  test.each(TEXT_PAIRS)(
    '$foreground on $background is at least 4.5:1',
    ({ foreground, background }) => {
      expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
    },
  );
});

test.each([...gradients.primary, ...gradients.hero, fixedColors.alert])(
  'white on %s is at least 4.5:1',
  (background) => {
    expect(getContrast(fixedColors.white, background)).toBeGreaterThanOrEqual(4.5);
  },
);
