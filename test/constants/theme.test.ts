import { DARK_COLORS, LIGHT_COLORS } from '../../src/constants/theme';

/** WCAG 2 relative luminance. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_themeName, colors) => {
  test.each([
    ['text', 'background'],
    ['text', 'surfaceInset'],
    ['textMuted', 'background'],
    ['textMuted', 'surfaceInset'],
    ['textMuted', 'primaryContainer'],
    ['primary', 'background'],
    ['primary', 'surfaceInset'],
    ['primary', 'surfaceRaised'],
    ['primary', 'primaryContainer'],
    ['onPrimary', 'gradientStart'],
    ['onPrimary', 'gradientEnd'],
    ['downbeat', 'downbeatContainer'],
    ['onStop', 'stop'],
    ['leftHand', 'surface'],
    ['secondary', 'secondaryContainer'],
    ['error', 'background'],
    ['error', 'errorContainer'],
  ])('has a contrast of at least 4.5 for %s on %s', (textColor, backgroundColor) => {
    expect(getContrastRatio(colors[textColor], colors[backgroundColor])).toBeGreaterThanOrEqual(
      4.5,
    );
  });
});
