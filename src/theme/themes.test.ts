import { darkTheme, fixedColors, lightTheme } from './themes';

const MIN_TEXT_CONTRAST = 4.5;

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function getContrast(firstColor: string, secondColor: string) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it('measures the published contrast of black and of #767676 on white', () => {
  expect(getContrast('#000000', '#ffffff')).toBeCloseTo(21);
  expect(getContrast('#767676', '#ffffff')).toBeCloseTo(4.54);
});

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('%s theme', (_name, { colors, tones }) => {
  it.each(['background', 'surface', 'fill', 'track'] as const)(
    'keeps plain text readable on %s',
    (backgroundName) => {
      const background = colors[backgroundName];
      expect(getContrast(colors.text, background)).toBeGreaterThan(MIN_TEXT_CONTRAST);
      expect(getContrast(colors.textSecondary, background)).toBeGreaterThan(MIN_TEXT_CONTRAST);
    },
  );

  describe.each(Object.entries(tones))('%s tone', (_tone, { color, tint }) => {
    it.each([
      ['its colour on its tint', color, tint],
      ['its colour on a card', color, colors.surface],
      ['its colour on the background', color, colors.background],
      ['text on its colour', colors.onTone, color],
      ['secondary text on its tint', colors.textSecondary, tint],
    ])('keeps %s readable', (_pair, foreground, background) => {
      expect(getContrast(foreground, background)).toBeGreaterThan(MIN_TEXT_CONTRAST);
    });
  });
});

it.each(['toastText', 'toastAction'] as const)('keeps %s readable on a toast', (name) => {
  expect(getContrast(fixedColors[name], fixedColors.toastBackground)).toBeGreaterThan(
    MIN_TEXT_CONTRAST,
  );
});
