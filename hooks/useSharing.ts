import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/ServicesContext';
import { useFormatter } from '@/hooks/useFormatter';
import type { Mosque, PrayerSession, Reservation } from '@/lib/api/schema';
import { formatCheckInCode } from '@/lib/format';

const useShareParagraphs = () => {
  const { sharing, crashReporter } = useServices();

  return (...paragraphs: (string | null)[][]) => {
    const message = paragraphs.map((lines) => lines.filter(Boolean).join('\n')).join('\n\n');
    sharing.shareText(message).catch(crashReporter.recordError);
  };
};

export const useShareTimes = (mosque: Mosque) => {
  const { t } = useTranslation();
  const { formatDate, formatHijriDate, formatSessionTime, joinDetails } = useFormatter();
  const shareParagraphs = useShareParagraphs();

  return (date: string, sessions: PrayerSession[]): void =>
    shareParagraphs(
      [
        mosque.name,
        joinDetails(formatDate(date, 'long'), formatHijriDate(date, mosque.hijriOffsetDays)),
      ],
      sessions.map((session) =>
        joinDetails(
          `${t(`common.prayer.${session.prayer}`)} ${formatSessionTime(session)}`,
          session.status === 'cancelled' ? t('timetable.cancelled') : session.note,
        ),
      ),
      [t('timetable.shareFooter')],
    );
};

export const useShareReservation = () => {
  const { t } = useTranslation();
  const { formatDate, formatSessionTime, joinDetails } = useFormatter();
  const shareParagraphs = useShareParagraphs();

  return ({ session, mosque, spots, checkInCode }: Reservation): void =>
    shareParagraphs(
      [
        joinDetails(
          t(`common.prayer.${session.prayer}`),
          formatDate(session.date, 'long'),
          formatSessionTime(session),
        ),
        mosque.name,
        mosque.addressText,
      ],
      [
        t('common.spots', { count: spots }),
        checkInCode && t('reservations.shareCode', { code: formatCheckInCode(checkInCode) }),
      ],
    );
};
