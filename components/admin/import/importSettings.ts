import type { ImportedSession, PreviewSession, TimetablePreview } from '@/lib/api/schema';
import type { PreviewOptions } from '@/lib/api/timetableImport';
import { parseNumber } from '@/lib/digits';

export const DAILY_PRAYERS = ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;

export type DailyPrayer = (typeof DAILY_PRAYERS)[number];

/** The form values of the columns and capacity steps. */
export interface ImportSettings {
  addedMinutes: Record<DailyPrayer, string>;
  capacity: string;
  jumuahCapacity: string;
  jumuahTimes: string[];
}

export const DEFAULT_SETTINGS: ImportSettings = {
  addedMinutes: { fajr: '0', dhuhr: '0', asr: '0', maghrib: '0', isha: '0' },
  capacity: '',
  jumuahCapacity: '',
  jumuahTimes: [],
};

export const findPrayerColumn = (preview: TimetablePreview, prayer: DailyPrayer) =>
  preview.prayerColumns.find((choice) => choice.prayer === prayer);

export const listStartTimePrayers = (preview: TimetablePreview): DailyPrayer[] =>
  DAILY_PRAYERS.filter((prayer) => findPrayerColumn(preview, prayer)?.isStartTime);

/** Omits defaults, so that unchanged settings reuse the cached preview. */
export const toPreviewOptions = (
  { addedMinutes, jumuahTimes }: ImportSettings,
  preview: TimetablePreview,
): PreviewOptions => {
  const options: PreviewOptions = {};
  for (const prayer of listStartTimePrayers(preview)) {
    const minutes = parseNumber(addedMinutes[prayer]);
    if (minutes > 0) {
      options[`${prayer}AddedMinutes`] = minutes;
    }
  }
  if (jumuahTimes.length > 0) {
    options.jumuahTimes = jumuahTimes.join(',');
  }
  return options;
};

export const toImportedSessions = (
  { capacity, jumuahCapacity }: ImportSettings,
  sessions: PreviewSession[],
): ImportedSession[] =>
  sessions.map(({ date, prayer, localTime, outcome }) => ({
    date,
    prayer,
    localTime,
    capacity: parseNumber((prayer === 'jumuah' && jumuahCapacity.trim()) || capacity),
    // A Jumu’ah shown as new must not move one that was scheduled since the preview.
    isAdditional: prayer === 'jumuah' && outcome === 'new',
  }));
