import { fireEvent, screen } from '@testing-library/react-native';

import type { PreviewSession, TimetablePreview } from '@/lib/api/schema';

import { TOMORROW } from '../api/testData';
import {
  advanceTime,
  data,
  device,
  fillField,
  findButton,
  openApp,
  pressButton,
  server,
  services,
  setConnected,
} from '../testApp';

const PREVIEW_ROUTE = 'POST /mosques/{mosqueId}/timetable/preview';
const IMPORT_ROUTE = 'POST /mosques/{mosqueId}/timetable/import';
const REQUEST_TIMEOUT_MS = 10_000;
const SHEET_ANIMATION_MS = 500;

const buildSession = (fields: Partial<PreviewSession> = {}): PreviewSession => ({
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
  ...fields,
});

const START_TIME_COLUMNS: TimetablePreview['prayerColumns'] = [
  { prayer: 'asr', columnIndex: 1, isStartTime: true, listsChangesOnly: false },
];

const respondWithPreview = (fields?: Partial<TimetablePreview>) =>
  server.override(PREVIEW_ROUTE, () => buildPreview(fields));

const getPreviewField = (name: string) =>
  (server.getRequests(PREVIEW_ROUTE).at(-1)?.body as unknown as FormData).get(name);

const openImport = async () => {
  const mosque = await data.createMosque();
  await openApp(`/admin/${mosque.id}/import`, mosque.admin);
};

const chooseFile = async () => {
  await openImport();
  await pressButton('Choose a file');
};

const chooseOption = async (rowName: RegExp, optionName: string | RegExp) => {
  await pressButton(rowName);
  fireEvent.press(await screen.findByRole('radio', { name: optionName }));
  await advanceTime(SHEET_ANIMATION_MS);
};

const openCapacityStep = async () => {
  await chooseFile();
  await pressButton('Continue');
  await fillField('Spots per prayer', '120');
};

const openPreviewStep = async (fields?: Partial<TimetablePreview>) => {
  respondWithPreview(fields);
  await openCapacityStep();
  await pressButton('Show preview');
};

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

describe('file step', () => {
  it('is closed to a worshipper', async () => {
    const mosque = await data.createMosque();

    await openApp(`/admin/${mosque.id}/import`, await data.createUser());

    expect(await findButton('Go back')).toBeOnTheScreen();
    expect(screen.queryByText('Choose a file')).toBeNull();
  });

  it('needs a connection', async () => {
    await openImport();

    await setConnected(false);

    expect(await findButton('Choose a file')).toBeDisabled();
  });

  it('refuses a file above 2 MB without uploading it', async () => {
    jest
      .spyOn(services.files, 'pickSpreadsheet')
      .mockResolvedValue({ name: 'photos.xlsx', sizeBytes: 3_000_000, appendTo: jest.fn() });

    await chooseFile();

    expect(await screen.findByText(/larger than 2 MB/)).toBeOnTheScreen();
    expect(server.getRequests(PREVIEW_ROUTE)).toEqual([]);
  });

  it('says so when the picker fails', async () => {
    jest.spyOn(services.files, 'pickSpreadsheet').mockRejectedValue(new Error('No provider'));

    await chooseFile();

    expect(await screen.findByText(/could not be opened/)).toBeOnTheScreen();
  });

  it('keeps pasted rows that the server could not use', async () => {
    server.fail(PREVIEW_ROUTE, 'VALIDATION_FAILED', { fileError: 'NO_PRAYER_COLUMNS' });
    await openImport();
    await pressButton('Paste rows instead');
    await fillField('Timetable rows', '1 Feb,6:30');
    await pressButton('Read these rows');

    await pressButton('Choose another file');

    expect(await screen.findByLabelText('Timetable rows')).toHaveDisplayValue('1 Feb,6:30');
  });
});

describe('columns step', () => {
  it('shows a skeleton while the file is read', async () => {
    server.stall(PREVIEW_ROUTE);

    await chooseFile();

    expect(await screen.findByRole('progressbar')).toBeOnTheScreen();
  });

  it('says why a file is unusable', async () => {
    server.fail(PREVIEW_ROUTE, 'VALIDATION_FAILED', { fileError: 'HIJRI_DATES_ONLY' });

    await chooseFile();

    expect(await screen.findByText('This file has only Hijri dates')).toBeOnTheScreen();
  });

  it('reads the file again after a failure', async () => {
    const restoreRoute = server.fail(PREVIEW_ROUTE, 'SERVICE_UNAVAILABLE');
    await chooseFile();
    restoreRoute();

    await pressButton('Try again');

    expect(await screen.findByText('1 day found')).toBeOnTheScreen();
  });

  it('asks for a missing year and sends the answer', async () => {
    server.fail(PREVIEW_ROUTE, 'VALIDATION_FAILED', { fields: { year: 'required' } });
    await chooseFile();

    await chooseOption(/^Year/, '2028');
    await pressButton('Continue');

    expect(getPreviewField('year')).toBe('2028');
  });

  it('warns when the weekdays do not match the dates', async () => {
    respondWithPreview({ hasWeekdayMismatch: true });

    await chooseFile();

    expect(await screen.findByText(/weekdays in the file do not match/)).toBeOnTheScreen();
  });

  it('sends another column choice', async () => {
    await chooseFile();

    await chooseOption(/^Asr/, /^Asr Begins/);

    expect(getPreviewField('asrColumn')).toBe('1');
  });

  it('sends the minutes to add to a start time', async () => {
    respondWithPreview({ prayerColumns: START_TIME_COLUMNS });
    await chooseFile();

    await fillField('Minutes to add to Asr', '15');
    await pressButton('Continue');
    await fillField('Spots per prayer', '120');
    await pressButton('Show preview');

    expect(getPreviewField('asrAddedMinutes')).toBe('15');
  });
});

describe('capacity step', () => {
  it('requires a capacity', async () => {
    await openCapacityStep();

    await fillField('Spots per prayer', '');
    await pressButton('Show preview');

    expect(await screen.findByText('Enter a whole number from 1 to 5000.')).toBeOnTheScreen();
  });

  it('sends the Jumu’ah times', async () => {
    await openCapacityStep();

    await pressButton('Add a Jumu’ah time');
    await pressButton('Add a Jumu’ah time');
    await fillField('Jumu’ah 2', '14:15');
    await pressButton('Show preview');

    expect(getPreviewField('jumuahTimes')).toBe('13:00,14:15');
  });

  it('keeps its values after going back from the preview', async () => {
    await openPreviewStep();

    await pressButton('Back');

    expect(await screen.findByLabelText('Spots per prayer')).toHaveDisplayValue('120');
  });

  it('does not block the columns step with an invalid capacity', async () => {
    await openCapacityStep();
    await fillField('Spots per prayer', '0');
    await pressButton('Show preview');
    await pressButton('Back');

    await pressButton('Continue');

    expect(await findButton('Show preview')).toBeOnTheScreen();
  });
});

describe('preview step', () => {
  it('shows the previous time of a changed session', async () => {
    await openPreviewStep({
      sessions: [buildSession({ outcome: 'changed', previousLocalTime: '14:45' })],
    });

    expect(await screen.findByText('Was 2:45 PM')).toBeOnTheScreen();
  });

  it('explains a skipped session', async () => {
    await openPreviewStep({
      sessions: [buildSession({ outcome: 'skipped', skipReason: 'cancelled_session' })],
    });

    expect(await screen.findByText('Asr has a cancelled session on this day.')).toBeOnTheScreen();
  });

  it('lists a bad row with its number and cause', async () => {
    await openPreviewStep({
      rowErrors: [
        { sheetName: null, rowNumber: 61, code: 'INVALID_DATE', prayer: null, value: '29 Feb' },
      ],
    });

    expect(await screen.findByText('Row 61')).toBeOnTheScreen();
    expect(screen.getByText('“29 Feb” is not a valid date.')).toBeOnTheScreen();
  });

  it('opens on the first week that changes', async () => {
    await openPreviewStep({
      sessions: [buildSession({ outcome: 'unchanged' }), buildSession({ date: '2027-01-18' })],
    });

    expect(await screen.findByText('Monday 18 January')).toBeOnTheScreen();
  });

  it('pages to the next week', async () => {
    await openPreviewStep({ sessions: [buildSession(), buildSession({ date: '2027-01-18' })] });

    await pressButton('Next week');

    expect(await screen.findByText('Monday 18 January')).toBeOnTheScreen();
  });

  it('offers no import when nothing would change', async () => {
    await openPreviewStep({ sessions: [buildSession({ outcome: 'unchanged' })] });

    expect(await findButton('Nothing to import')).toBeDisabled();
  });

  it('sends unchanged sessions too, and gives Jumu’ah its own capacity', async () => {
    respondWithPreview({
      sessions: [buildSession({ prayer: 'jumuah' }), buildSession({ outcome: 'unchanged' })],
    });
    await openCapacityStep();
    await fillField('Spots per Jumu’ah (optional)', '400');
    await pressButton('Show preview');

    await pressButton('Import 1 prayer time');

    expect(server.getRequests(IMPORT_ROUTE)[0]?.body.sessions).toMatchObject([
      { prayer: 'jumuah', capacity: 400 },
      { prayer: 'asr', capacity: 120 },
    ]);
  });

  it('shows the result of the import', async () => {
    await openPreviewStep();

    await pressButton('Import 1 prayer time');

    expect(await screen.findByText('Timetable imported')).toBeOnTheScreen();
    expect(screen.getByLabelText('1 new')).toBeOnTheScreen();
  });

  it('says that importing again is safe after a timeout', async () => {
    await openPreviewStep();
    server.stall(IMPORT_ROUTE);

    await pressButton('Import 1 prayer time');
    await advanceTime(REQUEST_TIMEOUT_MS);

    expect(await screen.findByText(/Importing again is safe/)).toBeOnTheScreen();
  });
});
