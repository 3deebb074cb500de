import { BlurView } from 'expo-blur';
import { useEffect, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';

const BLUR_INTENSITY = 80;
/** Keeps the labels' contrast over any content. */
const TINT_OPACITY = 0.85;

export const TabBarBackground = () => {
  const { colors, scheme } = useTheme();
  const { display } = useServices();
  const [isTransparencyReduced, setIsTransparencyReduced] = useState(false);
  useEffect(() => display.subscribeToReduceTransparency(setIsTransparencyReduced), [display]);
  // Material navigation bars are opaque.
  const isOpaque = isTransparencyReduced || Platform.OS === 'android';

  return (
    <>
      {!isOpaque && (
        <BlurView intensity={BLUR_INTENSITY} tint={scheme} style={StyleSheet.absoluteFill} />
      )}
      <View
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor: colors.background, opacity: isOpaque ? 1 : TINT_OPACITY },
        ]}
      />
    </>
  );
};
