import { createContext, use, type ReactNode } from 'react';

import { palettes, type Colors, type ColorScheme } from '@/constants/colors';

interface Theme {
  scheme: ColorScheme;
  colors: Colors;
}

const themes: Record<ColorScheme, Theme> = {
  light: { scheme: 'light', colors: palettes.light },
  dark: { scheme: 'dark', colors: palettes.dark },
};

const ThemeContext = createContext(themes.light);

interface ThemeScopeProps {
  scheme: ColorScheme;
  children: ReactNode;
}

/** Sets the scheme of the app, or of a part that looks the same in both, such as the QR card. */
export const ThemeScope = ({ scheme, children }: ThemeScopeProps) => (
  <ThemeContext value={themes[scheme]}>{children}</ThemeContext>
);

export const useTheme = (): Theme => use(ThemeContext);
