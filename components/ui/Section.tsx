import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { spacing } from '@/constants/theme';

interface SectionTitleProps {
  children: string;
}

export const SectionTitle = ({ children }: SectionTitleProps) => (
  <AppText role="heading" variant="overline" color="textSecondary" style={styles.inset}>
    {children}
  </AppText>
);

interface SectionProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

export const Section = ({ title, footnote, children }: SectionProps) => (
  <View style={styles.section}>
    {title && <SectionTitle>{title}</SectionTitle>}
    {children}
    {footnote && (
      <AppText variant="footnote" color="textSecondary" style={styles.inset}>
        {footnote}
      </AppText>
    )}
  </View>
);

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  inset: { paddingHorizontal: spacing.xs },
});
