import { IslamicUmalquraCalendar, parseDate, toCalendar } from '@internationalized/date';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';

import { languages, type LanguageCode } from '@/constants/locales';
import type { PrayerSession } from '@/lib/api/schema';
import { isolateText, markDirection } from '@/lib/bidi';
import { addDays } from '@/lib/localDate';

type DateStyle = keyof typeof import('@/constants/locales/en/format.json').date;
type TextPart = string | null | undefined | false;
type SessionTime = Pick<PrayerSession, 'localTime' | 'startsAt' | 'utcOffsetMinutes' | 'zoneLabel'>;

const MINUTES_PER_HOUR = 60;
const HOURS_PER_DAY = 24;
const METERS_PER_KILOMETER = 1000;
const WHOLE_KILOMETER_THRESHOLD = 100;
const CODE_GROUP_LENGTH = 4;

/** Returns the mosque's zone label when its clock differs from the device's at that instant. */
export const getZoneLabel = (session: SessionTime): string | null =>
  session.utcOffsetMinutes === -new Date(session.startsAt).getTimezoneOffset()
    ? null
    : session.zoneLabel;

/** Groups a check-in code for reading: `K7M4 PX29`. */
export const formatCheckInCode = (code: string): string =>
  `${code.slice(0, CODE_GROUP_LENGTH)} ${code.slice(CODE_GROUP_LENGTH)}`;

export const createFormatter = (t: TFunction, language: LanguageCode, is24Hour: boolean) => {
  const { dateLocale: locale, direction } = languages[language];

  const joinParts = (parts: TextPart[], separator: string): string =>
    parts.flatMap((part) => (part ? isolateText(part, direction) : [])).join(separator);

  /** Formats an `HH:MM` local time. */
  const formatTime = (localTime: string): string => {
    if (is24Hour) {
      return localTime;
    }
    const hour = Number(localTime.slice(0, 2));
    const time = `${hour % 12 || 12}${localTime.slice(2)}`;
    return t(hour < 12 ? 'format.timeAm' : 'format.timePm', { time });
  };

  const formatDate = (date: string, style: DateStyle): string =>
    format(parseISO(date), t(`format.date.${style}`), { locale });

  /** Joins the non-empty parts of a detail line: `Small Heath · 0.4 km`. */
  const joinDetails = (...parts: TextPart[]): string => {
    const line = joinParts(parts, ' · ');
    return line && markDirection(line, direction);
  };

  /** Formats the session's start, or another local time of its day, with the zone label. */
  const formatSessionTime = (session: SessionTime, localTime = session.localTime): string =>
    joinParts([formatTime(localTime), getZoneLabel(session)], ' ');

  const formatRelativeDate = (date: string, today: string, style: DateStyle): string => {
    if (date === today) {
      return t('format.today');
    }
    return date === addDays(today, 1) ? t('format.tomorrow') : formatDate(date, style);
  };

  return {
    formatTime,
    formatDate,
    formatRelativeDate,
    formatSessionTime,
    joinDetails,

    /** `Jumu’ah · 1:30 PM` */
    formatSessionName: (session: PrayerSession): string =>
      joinDetails(t(`common.prayer.${session.prayer}`), formatSessionTime(session)),

    /** `Jumu’ah · Today 1:30 PM` */
    formatSessionTitle: (session: PrayerSession, today: string): string =>
      t('door.sessionTitle', {
        prayer: t(`common.prayer.${session.prayer}`),
        date: formatRelativeDate(session.date, today, 'short'),
        time: formatSessionTime(session),
      }),

    /** Formats an instant in the device's own time zone, with its date unless that is today. */
    formatDeviceTime: (time: number, now: number): string => {
      const localTime = formatTime(format(time, 'HH:mm'));
      return isSameDay(time, now)
        ? localTime
        : `${format(time, t('format.date.dayMonth'), { locale })} ${localTime}`;
    },

    formatHijriDate: (date: string, offsetDays: number): string => {
      const { day, month, year } = toCalendar(
        parseDate(date).add({ days: offsetDays }),
        new IslamicUmalquraCalendar(),
      );
      const monthNames = t('format.hijriMonths', { returnObjects: true });
      return t('format.hijriDate', { day, month: monthNames[month - 1], year });
    },

    formatDuration: (totalMinutes: number): string => {
      const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
      const minutes = totalMinutes % MINUTES_PER_HOUR;
      if (hours >= HOURS_PER_DAY) {
        return t('format.days', { count: Math.round(hours / HOURS_PER_DAY) });
      }
      if (hours === 0) {
        return t('format.minutes', { minutes });
      }
      return t(minutes === 0 ? 'format.hours' : 'format.hoursAndMinutes', { hours, minutes });
    },

    formatSpotsLeft: (spotsLeft: number): string =>
      spotsLeft === 0 ? t('common.full') : t('common.spotsLeft', { spotsLeft }),

    formatDistance: (distanceM: number): string => {
      const kilometers = distanceM / METERS_PER_KILOMETER;
      const decimalCount = kilometers < WHOLE_KILOMETER_THRESHOLD ? 1 : 0;
      return t('format.kilometers', { distance: kilometers.toFixed(decimalCount) });
    },
  };
};

export type Formatter = ReturnType<typeof createFormatter>;
