import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/hooks/useFormatter';

/** Returns a function that formats `2 Mar – 8 Mar 2027`, with both years where they differ. */
export const useDateRangeFormatter = () => {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();

  return (firstDate: string, lastDate: string): string => {
    const last = formatDate(lastDate, 'dayMonthYear');
    const isSameYear = firstDate.slice(0, 4) === lastDate.slice(0, 4);
    const first = formatDate(firstDate, isSameYear ? 'dayMonth' : 'dayMonthYear');
    return firstDate === lastDate ? last : t('import.dateRange', { first, last });
  };
};
