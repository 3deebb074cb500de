import { isSameMonth, parseDate } from '@internationalized/date';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/hooks/useFormatter';
import { addDays } from '@/lib/localDate';
import { WEEK_DAY_COUNT } from '@/lib/schedule';

/** Returns a function that formats a week as `11 – 17 Jan` or `29 Mar – 4 Apr`. */
export const useFormatWeek = (): ((weekStart: string) => string) => {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();

  return (weekStart) => {
    const weekEnd = addDays(weekStart, WEEK_DAY_COUNT - 1);
    const isOneMonth = isSameMonth(parseDate(weekStart), parseDate(weekEnd));
    return t('schedule.week.range', {
      start: formatDate(weekStart, isOneMonth ? 'dayOfMonth' : 'dayMonth'),
      end: formatDate(weekEnd, 'dayMonth'),
    });
  };
};
