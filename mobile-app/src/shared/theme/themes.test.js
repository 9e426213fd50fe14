import { blendColors, parseHexColor, withOpacity } from './color';
import { themes } from './themes';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

function getLuminance(hexColor) {
  const [red, green, blue] = parseHexColor(hexColor)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...hexColors) {
  const luminances = hexColors.map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

function listFailingPairs(foregrounds, backgrounds, minContrast) {
  return foregrounds
    .flatMap((foreground) => backgrounds.map((background) => [foreground, background]))
    .filter((pair) => getContrast(...pair) < minContrast);
}

it('computes the WCAG reference contrasts', () => {
  expect(getContrast('#000000', '#FFFFFF')).toBe(21);
  expect(getContrast('#767676', '#FFFFFF')).toBeCloseTo(4.54, 2);
});

it('blends colours and appends an alpha channel', () => {
  expect(blendColors('#FF0000', '#0000FF', 0.2)).toBe('#3300cc');
  expect(withOpacity('#7C3AED', 0.02)).toBe('#7C3AED05');
});

describe.each(Object.entries(themes))('%s theme', (name, { colors }) => {
  const surfaces = [colors.background, colors.surface, colors.fill];

  it('has AA text on every surface and tint', () => {
    const textColors = [colors.text, colors.textSecondary, colors.textMuted, colors.primary];
    const backgrounds = [...surfaces, ...Object.values(colors.tints)];
    expect(listFailingPairs(textColors, backgrounds, MIN_TEXT_CONTRAST)).toEqual([]);
  });

  it.each(Object.entries(colors.tints))('has AA %s text on surfaces and its tint', (tone, tint) => {
    expect(
      listFailingPairs([colors[tone]], [...surfaces, tint, colors.onTone], MIN_TEXT_CONTRAST),
    ).toEqual([]);
  });

  it('has AA text on filled buttons and the brand gradient', () => {
    expect(
      listFailingPairs(
        [colors.onPrimary],
        [colors.primarySolid, colors.primaryDeep],
        MIN_TEXT_CONTRAST,
      ),
    ).toEqual([]);
    expect(listFailingPairs([colors.text], [colors.track], MIN_TEXT_CONTRAST)).toEqual([]);
  });

  it('has rings and input borders of at least 3:1', () => {
    const graphics = [...Object.values(colors.rings), colors.inputBorder];
    expect(listFailingPairs(graphics, surfaces, MIN_GRAPHIC_CONTRAST)).toEqual([]);
  });
});
