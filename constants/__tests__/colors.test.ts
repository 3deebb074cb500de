import { resultAppearances } from '@/components/admin/scanner/resultAppearances';
import { palettes, skyColors, tileColors, tones, type ColorName } from '@/constants/colors';

const MINIMUM_TEXT_CONTRAST = 4.5;
const MINIMUM_GRAPHIC_CONTRAST = 3;

/** Relative luminance of a `#RRGGBB` color, as WCAG 2 defines it. */
const getLuminance = (color: string) => {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(color.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
};

const getContrast = (first: string, second: string) => {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

const combine = (foregrounds: ColorName[], backgrounds: ColorName[]) =>
  foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => ({ foreground, background })),
  );

const TEXT_PAIRS = [
  ...combine(
    ['text', 'textSecondary', 'primary', 'accentText', 'success', 'danger', 'button'],
    ['background', 'surface', 'surfaceDim', 'surfaceMuted'],
  ),
  ...combine(
    ['text', 'textSecondary', 'primary'],
    ['primarySoft', 'accentSoft', 'successSoft', 'dangerSoft'],
  ),
  ...combine(['textOnFill'], ['primary', 'accentText', 'success', 'danger']),
  ...combine(['buttonLabel'], ['button']),
  ...Object.values(tones),
];

describe.each(['light', 'dark'] as const)('the %s palette', (scheme) => {
  const colors = palettes[scheme];

  test.each(TEXT_PAIRS)('$foreground is legible on $background', ({ foreground, background }) => {
    expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      MINIMUM_TEXT_CONTRAST,
    );
  });

  test.each(Object.entries(skyColors))('textOnSky is legible on the %s sky', (_, sky) => {
    expect(getContrast(colors.textOnSky, sky[scheme])).toBeGreaterThanOrEqual(
      MINIMUM_TEXT_CONTRAST,
    );
  });

  test('an outline is visible on a surface', () => {
    expect(getContrast(colors.outline, colors.surface)).toBeGreaterThanOrEqual(
      MINIMUM_GRAPHIC_CONTRAST,
    );
  });
});

test.each(Object.entries(tileColors))('an icon is visible on the %s tile', (_, tileColor) => {
  expect(getContrast(palettes.light.textOnFill, tileColor)).toBeGreaterThanOrEqual(
    MINIMUM_GRAPHIC_CONTRAST,
  );
});

test.each(Object.entries(resultAppearances))(
  'the %s scan result is legible',
  (_, { fill, scheme }) => {
    expect(getContrast(palettes[scheme].text, fill)).toBeGreaterThanOrEqual(MINIMUM_TEXT_CONTRAST);
  },
);
