import { StyleSheet, View } from 'react-native';

import { ArchIllustration } from '@/components/brand/ArchIllustration';
import { AppText } from '@/components/ui/AppText';
import { Button, type ButtonProps } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { spacing } from '@/constants/theme';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'isLoading' | 'isDisabled'>;
}

export const EmptyState = ({ icon, title, message, action }: EmptyStateProps) => (
  <View style={styles.container}>
    <ArchIllustration icon={icon} />
    <View style={styles.lines}>
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      {message && (
        <AppText variant="subhead" color="textSecondary" isCentered>
          {message}
        </AppText>
      )}
    </View>
    {action && <Button style={styles.action} {...action} />}
  </View>
);

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.xxl,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.huge,
  },
  lines: { gap: spacing.sm },
  action: { paddingHorizontal: spacing.xxxl },
});
