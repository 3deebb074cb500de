import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { spacing } from '@/constants/theme';

interface ScreenTitleProps {
  children: string;
}

/** The large title of a tab. */
export const ScreenTitle = ({ children }: ScreenTitleProps) => (
  <AppText role="heading" variant="screenTitle" style={styles.title}>
    {children}
  </AppText>
);

const styles = StyleSheet.create({
  title: { paddingTop: spacing.xl, paddingHorizontal: spacing.xs },
});
