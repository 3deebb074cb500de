import { useTranslation } from 'react-i18next';
import { Switch } from 'react-native';

import { ErrorNotice } from '@/components/network/ErrorNotice';
import { IconTile } from '@/components/ui/IconTile';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { palettes, tileColors } from '@/constants/colors';
import { useTheme } from '@/contexts/ThemeContext';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useUpdateMe } from '@/hooks/useMe';
import { usePermission } from '@/hooks/usePermission';
import type { User } from '@/lib/api/schema';

interface ReminderSectionProps {
  user: User;
}

export const ReminderSection = ({ user }: ReminderSectionProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  const permission = usePermission('notifications');
  const update = useUpdateMe();
  const isOn = update.isPending ? update.variables.remindersOn : user.remindersOn;
  const isPermissionMissing = permission.state !== undefined && permission.state !== 'granted';

  return (
    <Section
      title={t('settings.reminders')}
      footnote={isOffline ? t('common.needsConnection') : undefined}
    >
      <RowGroup>
        <Row
          leading={<IconTile icon="notifications" color="gold" />}
          title={t('settings.remindMe')}
          trailing={
            <Switch
              accessibilityLabel={t('settings.remindMe')}
              value={isOn}
              disabled={isOffline || update.isPending}
              onValueChange={(remindersOn) => update.mutate({ remindersOn })}
              trackColor={{ false: colors.outline, true: tileColors.blue }}
              thumbColor={palettes.light.surface}
              style={{ alignSelf: 'center' }}
            />
          }
        />
      </RowGroup>
      <ErrorNotice error={update.error} />
      {isOn && isPermissionMissing && (
        <Notice
          icon="notifications-off-outline"
          message={t('settings.notificationsOff')}
          action={{
            label: t(permission.state === 'blocked' ? 'common.openSettings' : 'common.allow'),
            onPress: permission.requestOrOpenSettings,
          }}
        />
      )}
    </Section>
  );
};
