import { useTranslation } from 'react-i18next';

import { navigateBack } from '@/components/navigation/ScreenHeader';
import { ScreenScroll } from '@/components/navigation/ScreenScroll';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { InfoRow } from '@/components/ui/InfoRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface RegistrationReceiptProps {
  mosqueName: string;
}

export const RegistrationReceipt = ({ mosqueName }: RegistrationReceiptProps) => {
  const { t } = useTranslation();
  useAnnouncement(t('profile.register.sentTitle'));

  return (
    <ScreenScroll footer={<Button label={t('common.done')} onPress={navigateBack} />}>
      <EmptyState
        icon="checkmark"
        title={t('profile.register.sentTitle')}
        message={t('profile.register.sentMessage', { name: mosqueName })}
      />
      <RowGroup>
        <InfoRow
          icon="mail"
          title={t('profile.register.answerTitle')}
          body={t('profile.register.answerBody')}
        />
        <InfoRow
          icon="calendar"
          title={t('profile.register.scheduleTitle')}
          body={t('profile.register.scheduleBody')}
        />
      </RowGroup>
    </ScreenScroll>
  );
};
