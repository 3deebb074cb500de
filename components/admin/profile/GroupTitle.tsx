import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { spacing } from '@/constants/theme';

interface GroupTitleProps {
  children: string;
}

/** Divides a long form. It is larger than a `SectionTitle`, which looks like a field's label. */
export const GroupTitle = ({ children }: GroupTitleProps) => (
  <AppText role="heading" variant="title" style={styles.title}>
    {children}
  </AppText>
);

const styles = StyleSheet.create({
  title: { paddingTop: spacing.sm, paddingHorizontal: spacing.xs, marginBottom: -spacing.xs },
});
