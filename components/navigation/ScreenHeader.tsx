import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import type { ColorName } from '@/constants/colors';
import { sizes, spacing } from '@/constants/theme';

/** A screen that a link opened has nothing behind it, so it leads to the first tab. */
export const navigateBack = (): void => (router.canGoBack() ? router.back() : router.replace('/'));

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  subtitleColor?: ColorName;
  action?: { icon: IconName; label: string; onPress: () => void };
  onBack?: () => void;
}

/** The header of a stack screen. */
export const ScreenHeader = ({
  title,
  subtitle,
  subtitleColor = 'textSecondary',
  action,
  onBack = navigateBack,
}: ScreenHeaderProps) => {
  const { t } = useTranslation();

  return (
    <View style={styles.header}>
      <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />
      <View style={styles.lines}>
        <AppText role="heading" variant="headline" isCentered numberOfLines={2}>
          {title}
        </AppText>
        {subtitle && (
          <AppText variant="footnote" color={subtitleColor} isCentered numberOfLines={2}>
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={styles.action}>{action && <IconButton {...action} />}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  lines: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  action: { width: sizes.touchTarget },
});
