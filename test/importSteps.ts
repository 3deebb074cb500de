import { fireEvent, screen } from '@testing-library/react-native';

import type { PreviewSession, TimetablePreview } from '@/lib/api/schema';

import { TOMORROW } from './api/testData';
import { advanceTime, data, device, fillField, openApp, pressButton, server } from './testApp';

export const PREVIEW_ROUTE = 'POST /mosques/{mosqueId}/timetable/preview';
export const IMPORT_ROUTE = 'POST /mosques/{mosqueId}/timetable/import';
const SHEET_ANIMATION_MS = 500;

export const buildSession = (fields: Partial<PreviewSession> = {}): PreviewSession => ({
  date: TOMORROW,
  prayer: 'asr',
  localTime: '15:00',
  isPast: false,
  outcome: 'new',
  previousLocalTime: null,
  skipReason: null,
  ...fields,
});

const buildPreview = (fields: Partial<TimetablePreview> = {}): TimetablePreview => ({
  sessions: [buildSession()],
  rowErrors: [],
  columns: [
    { index: 1, header: 'Asr Begins', samples: ['2:30'] },
    { index: 2, header: 'Asr Jamaat', samples: ['3:00'] },
  ],
  prayerColumns: [{ prayer: 'asr', columnIndex: 2, isStartTime: false, listsChangesOnly: false }],
  year: null,
  month: null,
  dateOrder: null,
  hasWeekdayMismatch: false,
  middayOverlapCount: 0,
  ...fields,
});

export const START_TIME_COLUMNS: TimetablePreview['prayerColumns'] = [
  { prayer: 'asr', columnIndex: 1, isStartTime: true, listsChangesOnly: false },
];

export const respondWithPreview = (fields?: Partial<TimetablePreview>) =>
  server.override(PREVIEW_ROUTE, () => buildPreview(fields));

export const getPreviewField = (name: string) =>
  (server.getRequests(PREVIEW_ROUTE).at(-1)?.body as unknown as FormData).get(name);

export const openImport = async () => {
  const mosque = await data.createMosque();
  await openApp(`/admin/${mosque.id}/import`, mosque.admin);
};

export const chooseFile = async () => {
  await openImport();
  await pressButton('Choose a file');
};

export const chooseOption = async (rowName: RegExp, optionName: string | RegExp) => {
  await pressButton(rowName);
  fireEvent.press(await screen.findByRole('radio', { name: optionName }));
  await advanceTime(SHEET_ANIMATION_MS);
};

export const openCapacityStep = async () => {
  await chooseFile();
  await pressButton('Continue');
  await fillField('Spots per prayer', '120');
};

export const openPreviewStep = async (fields?: Partial<TimetablePreview>) => {
  respondWithPreview(fields);
  await openCapacityStep();
  await pressButton('Show preview');
};

// Importing this module gives each test a picked file and both routes.
beforeEach(() => {
  device.setState({ pickedFile: { name: 'timetable.csv', bytes: [0] } });
  respondWithPreview();
  server.override(IMPORT_ROUTE, ({ body }) => ({
    createdCount: body.sessions.length,
    changedCount: 0,
    unchangedCount: 0,
    skippedCount: 0,
  }));
});
