import { screen } from '@testing-library/react-native';

import {
  chooseFile,
  chooseOption,
  getPreviewField,
  openCapacityStep,
  openImport,
  openPreviewStep,
  PREVIEW_ROUTE,
  respondWithPreview,
  START_TIME_COLUMNS,
} from '../importSteps';
import {
  data,
  fillField,
  findButton,
  openApp,
  pressButton,
  server,
  services,
  setConnected,
} from '../testApp';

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
