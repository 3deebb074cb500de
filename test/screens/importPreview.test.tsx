import { screen } from '@testing-library/react-native';

import {
  buildSession,
  IMPORT_ROUTE,
  openCapacityStep,
  openPreviewStep,
  respondWithPreview,
} from '../importSteps';
import { advanceTime, fillField, findButton, pressButton, server } from '../testApp';

const REQUEST_TIMEOUT_MS = 10_000;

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

  it('sends a new Jumu’ah as an additional time', async () => {
    await openPreviewStep({ sessions: [buildSession({ prayer: 'jumuah' })] });

    await pressButton('Import 1 prayer time');

    expect(server.getRequests(IMPORT_ROUTE)[0]?.body.sessions[0]?.isAdditional).toBe(true);
  });

  it('warns of Fridays that would have both Dhuhr and Jumu’ah', async () => {
    await openPreviewStep({ middayOverlapCount: 2 });

    expect(await screen.findByText(/^2 Fridays would have both/)).toBeOnTheScreen();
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
