import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';

interface EmptyWeekProps {
  isPast: boolean;
  onImport: () => void;
  onShowCurrentWeek: () => void;
}

export const EmptyWeek = ({ isPast, onImport, onShowCurrentWeek }: EmptyWeekProps) => {
  const { t } = useTranslation();

  return isPast ? (
    <EmptyState
      icon="calendar-outline"
      title={t('schedule.empty.pastTitle')}
      action={{ label: t('schedule.week.showCurrent'), onPress: onShowCurrentWeek }}
    />
  ) : (
    <EmptyState
      icon="calendar-outline"
      title={t('schedule.empty.title')}
      message={t('schedule.empty.message')}
      action={{ label: t('schedule.import'), onPress: onImport }}
    />
  );
};
