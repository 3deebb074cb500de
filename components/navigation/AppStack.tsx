import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { useMemo, type ReactNode } from 'react';

import { useTheme } from '@/contexts/ThemeContext';

interface AppStackProps {
  children: ReactNode;
}

/** A native stack whose screens draw their own headers. */
export const AppStack = ({ children }: AppStackProps) => {
  const { colors, scheme } = useTheme();
  // The navigator paints its theme's background under each screen and each transition.
  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [scheme, colors]);

  return (
    <ThemeProvider value={navigationTheme}>
      <Stack screenOptions={{ headerShown: false }}>{children}</Stack>
    </ThemeProvider>
  );
};
