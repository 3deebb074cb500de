import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { tones, type Tone } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface NoticeProps {
  message: string;
  title?: string;
  icon?: IconName;
  tone?: Tone;
  /** Marks the result of an action, which screen readers speak at once. */
  isAlert?: boolean;
  action?: { label: string; onPress: () => void };
}

export const Notice = ({
  message,
  title,
  icon = 'information-circle-outline',
  tone = 'neutral',
  isAlert = false,
  action,
}: NoticeProps) => {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  useAnnouncement(isAlert ? [title, message].filter(Boolean).join('. ') : null);

  return (
    <View
      role={isAlert ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} color={foreground} />
      <View style={styles.lines}>
        {title && <AppText variant="subheadStrong">{title}</AppText>}
        <AppText variant={title || action ? 'footnote' : 'subhead'}>{message}</AppText>
      </View>
      {action && <Button variant="plain" isCompact style={styles.action} {...action} />}
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  lines: { flex: 1, paddingVertical: spacing.md, gap: spacing.xs / 2 },
  action: { maxWidth: '40%', paddingHorizontal: spacing.xs },
});
