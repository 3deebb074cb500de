import { ReadexPro_300Light } from '@expo-google-fonts/readex-pro/300Light';
import { ReadexPro_500Medium } from '@expo-google-fonts/readex-pro/500Medium';
import { Sora_300Light } from '@expo-google-fonts/sora/300Light';
import { Sora_500Medium } from '@expo-google-fonts/sora/500Medium';
import { Sora_600SemiBold } from '@expo-google-fonts/sora/600SemiBold';
import type { TextStyle } from 'react-native';

export const fontAssets = {
  Sora_300Light,
  Sora_500Medium,
  Sora_600SemiBold,
  ReadexPro_300Light,
  ReadexPro_500Medium,
};

type DisplayWeight = 'light' | 'medium' | 'semibold';
type DisplayFonts = Record<DisplayWeight, keyof typeof fontAssets>;

const latinFonts: DisplayFonts = {
  light: 'Sora_300Light',
  medium: 'Sora_500Medium',
  semibold: 'Sora_600SemiBold',
};

const arabicFonts: DisplayFonts = {
  light: 'ReadexPro_300Light',
  medium: 'ReadexPro_500Medium',
  semibold: 'ReadexPro_500Medium',
};

/** Arabic needs taller lines for its marks, and letter spacing would break its joined letters. */
const createTypography = (script: 'latin' | 'arabic') => {
  const isArabic = script === 'arabic';
  const fonts = isArabic ? arabicFonts : latinFonts;
  const createDisplayStyle = (fontSize: number, weight: DisplayWeight): TextStyle => ({
    fontFamily: fonts[weight],
    fontSize,
    lineHeight: Math.round(fontSize * (isArabic ? 1.5 : 1.22)),
    letterSpacing: isArabic ? 0 : fontSize * -0.015,
  });
  const createSystemStyle = (fontSize: number, fontWeight: TextStyle['fontWeight']): TextStyle => ({
    fontSize,
    fontWeight,
    lineHeight: Math.round(fontSize * (isArabic ? 1.55 : 1.32)),
    fontVariant: ['tabular-nums'],
  });

  return {
    countdown: createDisplayStyle(60, 'semibold'),
    wordmark: createDisplayStyle(56, 'light'),
    figure: createDisplayStyle(44, 'semibold'),
    screenTitle: createDisplayStyle(34, 'medium'),
    titleLight: createDisplayStyle(32, 'light'),
    titleLarge: createDisplayStyle(28, 'medium'),
    title: createDisplayStyle(22, 'medium'),
    titleSmall: createDisplayStyle(18, 'medium'),
    headline: createSystemStyle(17, '500'),
    body: createSystemStyle(17, '400'),
    subheadStrong: createSystemStyle(15, '500'),
    subhead: createSystemStyle(15, '400'),
    footnoteStrong: createSystemStyle(13, '500'),
    footnote: createSystemStyle(13, '400'),
    captionStrong: createSystemStyle(12, '500'),
    caption: createSystemStyle(12, '400'),
    tabLabel: createSystemStyle(11, '500'),
    overline: {
      ...createSystemStyle(isArabic ? 13 : 12, '500'),
      letterSpacing: isArabic ? 0 : 0.6,
      textTransform: 'uppercase',
    },
  } satisfies Record<string, TextStyle>;
};

export const typographyByDirection = {
  ltr: createTypography('latin'),
  rtl: createTypography('arabic'),
};

export type TextVariant = keyof typeof typographyByDirection.ltr;

/** Display text is already large, so it follows the system text size less far than body text. */
export const maxFontScale = { display: 1.3, system: 2 };
