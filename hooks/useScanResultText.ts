import { useTranslation } from 'react-i18next';

import { useClock } from '@/contexts/ClockContext';
import { useDoorText } from '@/hooks/useDoorText';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useFormatter } from '@/hooks/useFormatter';
import type { PrayerSession } from '@/lib/api/schema';
import { hasPassed } from '@/lib/clock';
import { formatCheckInCode } from '@/lib/format';
import { parseCheckInCode, type Scan } from '@/lib/scanning';

export interface ScanResultText {
  title: string;
  /** Who or what the result is about: a name, a code or a session. */
  subject?: string;
  detail?: string;
  /** The attendee note. */
  note?: string;
}

/** Returns a function that words a scan at the door of `session`. */
export const useScanResultText = (session: PrayerSession, today: string) => {
  const { t } = useTranslation();
  const clock = useClock();
  const getErrorMessage = useErrorMessage();
  const { formatSessionTime, formatSessionTitle } = useFormatter();
  const { formatDoorState, formatEntryName } = useDoorText();

  return ({ text, result }: Scan): ScanResultText => {
    const title = t(`door.result.${result.kind}`);
    const code = parseCheckInCode(text);
    const formattedCode = code ? formatCheckInCode(code) : undefined;

    switch (result.kind) {
      case 'pending':
        return { title, subject: formattedCode };
      case 'checkedIn':
        return {
          title,
          subject: formatEntryName(result.entry),
          detail: t('common.spots', { count: result.entry.spots }),
          note: result.entry.attendeeNote,
        };
      case 'alreadyCheckedIn':
        return {
          title,
          subject: formatEntryName(result.entry),
          detail: t('door.result.alreadyCheckedInDetail', {
            spots: t('common.spots', { count: result.entry.spots }),
            time: formatSessionTime(session, result.entry.checkedInLocalTime ?? undefined),
          }),
        };
      case 'cancelled':
        return {
          title,
          subject: formatEntryName(result.entry),
          detail: t('door.result.cancelledDetail'),
        };
      case 'wrongSession':
        return {
          title,
          subject: t('door.result.wrongSessionSubject', {
            session: formatSessionTitle(result.session, today),
          }),
        };
      case 'windowClosed':
        return hasPassed(result.session.startsAt, clock.getTime())
          ? { title, detail: formatDoorState(result.session, 'closed', today) }
          : {
              title: t('door.result.windowEarly'),
              detail: formatDoorState(result.session, 'early', today),
            };
      case 'failed':
        return { title, subject: formattedCode, detail: getErrorMessage(result.error) };
      default:
        return { title, subject: formattedCode, detail: t(`door.result.${result.kind}Detail`) };
    }
  };
};
