export type ColorScheme = 'light' | 'dark';

const light = {
  background: '#F4F1EA',
  surface: '#FFFFFF',
  /** Greyed rows. */
  surfaceDim: '#F9F8F5',
  surfaceMuted: '#EAE6DC',
  border: '#E0DBCE',
  /** Outlines that carry meaning, such as an unselected arch. */
  outline: '#8F8B80',
  text: '#121216',
  textSecondary: '#5C5D66',
  /** Text over a sky gradient. */
  textOnSky: '#0F2D52',
  primary: '#0F2D52',
  primarySoft: '#E2E7EE',
  button: '#0F2D52',
  buttonLabel: '#FFFFFF',
  accent: '#C99A2E',
  accentText: '#765C10',
  accentSoft: '#FBF3DF',
  success: '#256046',
  successSoft: '#E3EEE8',
  danger: '#B01919',
  dangerSoft: '#F9E6E4',
  /** Text and icons over a `primary`, `accentText`, `success` or `danger` fill. */
  textOnFill: '#FFFFFF',
  /** Round buttons over a sky gradient. */
  surfaceTranslucent: 'rgba(255, 255, 255, 0.72)',
  backdrop: 'rgba(11, 19, 38, 0.45)',
  shadow: 'rgba(15, 45, 82, 0.07)',
  lattice: 'rgba(15, 45, 82, 0.09)',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  background: '#0B1326',
  surface: '#16223D',
  surfaceDim: '#111B33',
  surfaceMuted: '#1F3158',
  border: '#26385F',
  outline: '#6A7A9E',
  text: '#F5F5F7',
  textSecondary: '#A9B2C6',
  textOnSky: '#F5F5F7',
  primary: '#8BBDEB',
  primarySoft: '#1F3158',
  button: '#E8C76B',
  buttonLabel: '#0B1326',
  accent: '#E8C76B',
  accentText: '#E8C76B',
  accentSoft: '#38342C',
  success: '#6BCB9B',
  successSoft: '#1B3A41',
  danger: '#F98B8B',
  dangerSoft: '#3A2438',
  textOnFill: '#0B1326',
  surfaceTranslucent: 'rgba(255, 255, 255, 0.09)',
  backdrop: 'rgba(3, 6, 15, 0.7)',
  shadow: 'rgba(0, 0, 0, 0)',
  lattice: 'rgba(232, 199, 107, 0.1)',
};

export const palettes: Record<ColorScheme, Colors> = { light, dark };

/** The top color of each header gradient, which runs into `background`. */
export const skyColors = {
  dawn: { light: '#A0B0CC', dark: '#1A1E3A' },
  noon: { light: '#B0C8E8', dark: '#1F3158' },
  afternoon: { light: '#D8C4A0', dark: '#3A2210' },
  sunset: { light: '#C8A0C0', dark: '#30102A' },
  night: { light: '#9CA4BE', dark: '#10101E' },
} satisfies Record<string, Record<ColorScheme, string>>;

export type SkyName = keyof typeof skyColors;

/** Icon tile fills. They are the same in both schemes and carry a white icon. */
export const tileColors = {
  blue: '#2A5585',
  gold: '#A07A1A',
  green: '#2D6A4F',
  slate: '#64748B',
  red: '#B01919',
};

export const tones = {
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
  primary: { foreground: 'primary', background: 'primarySoft' },
  accent: { foreground: 'accentText', background: 'accentSoft' },
  success: { foreground: 'success', background: 'successSoft' },
  danger: { foreground: 'danger', background: 'dangerSoft' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;
