import { darkPalette, lightPalette, type Palette } from './palettes';

type ColorPair = [text: keyof Palette, background: keyof Palette];

const MIN_TEXT_CONTRAST = 4.5;
const TEXT_COLORS = [
  'text',
  'textSecondary',
  'neutral',
  'success',
  'warning',
  'danger',
] as const;
const BACKGROUND_COLORS = [
  'background',
  'surface',
  'card',
  'field',
  'tabBar',
  'neutralTint',
  'successTint',
  'warningTint',
  'dangerTint',
] as const;

const COLOR_PAIRS: ColorPair[] = [
  ...TEXT_COLORS.flatMap(text =>
    BACKGROUND_COLORS.map((background): ColorPair => [text, background]),
  ),
  ['text', 'selected'],
  ['textSecondary', 'selected'],
  ['onAccent', 'accent'],
  ['onAccent', 'discCheckedIn'],
];

function calculateLuminance(hexColor: string): number {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5]
    .map(offset => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map(channel =>
      channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(firstColor: string, secondColor: string): number {
  const luminances = [firstColor, secondColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('calculateContrast matches the WCAG ratio of #767676 on white', () => {
  expect(calculateContrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

test.each([
  ['dark', darkPalette],
  ['light', lightPalette],
])(
  'every text colour of the %s palette has a contrast of at least 4.5',
  (_name, palette) => {
    const failingPairs = COLOR_PAIRS.filter(
      ([text, background]) =>
        calculateContrast(palette[text], palette[background]) <
        MIN_TEXT_CONTRAST,
    );

    expect(failingPairs).toEqual([]);
  },
);
