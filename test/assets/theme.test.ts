import glyphs from '@/assets/fonts/Ionicons.json';
import { BADGES } from '@/engine/badges';
import { gradients, palettes } from '@/theme/colors';

/** Relative luminance of a #RRGGBB colour, as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexChannel) => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

// axe checks text on flat colours in the browser tests, but cannot check text on a gradient.
test.each([
  ['white', 'deep'],
  ['night', 'brand'],
  ['night', 'gold'],
])('%s text on the %s gradient has a contrast of at least 4.5', (colorName, gradientName) => {
  for (const stopColor of gradients[gradientName])
    expect(getContrastRatio(palettes.light[colorName], stopColor)).toBeGreaterThanOrEqual(4.5);
});

test('the icon font has a glyph for every badge', () => {
  expect(BADGES.filter(({ icon }) => !(icon in glyphs))).toEqual([]);
});
