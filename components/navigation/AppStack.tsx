import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useTheme } from '@/contexts/ThemeContext';

interface AppStackProps {
  children: ReactNode;
}

/** A native stack whose screens draw their own headers. */
export const AppStack = ({ children }: AppStackProps) => {
  const { colors } = useTheme();

  return (
    <Stack
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
    >
      {children}
    </Stack>
  );
};
