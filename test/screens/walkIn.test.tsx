import { screen } from '@testing-library/react-native';

import { buildPage } from '../factories';
import {
  advanceTime,
  data,
  fillField,
  findButton,
  pressButton,
  server,
  setConnected,
} from '../testApp';
import { buildRosterEntry, openRoster, REQUEST_TIMEOUT_MS } from './doorHelpers';

const ADD_ROUTE = 'POST /sessions/{sessionId}/walk-ins';
const REMOVE_ROUTE = 'DELETE /sessions/{sessionId}/walk-ins/{reservationId}';
const WALK_IN = buildRosterEntry({ id: 'walk-in', spots: 3, status: 'checked_in', isWalkIn: true });

beforeEach(() => {
  server.override(ADD_ROUTE, ({ body }) => ({ ...WALK_IN, spots: body.spots }));
  server.override(REMOVE_ROUTE, () => undefined);
});

const openWalkInSheet = async (capacity = 50) => {
  await openRoster(await data.createSession({ capacity }));
  await pressButton('Walk-in');
};

const addWithoutAnswer = async () => {
  await openWalkInSheet();
  const releaseResponses = server.stall(ADD_ROUTE);
  await pressButton('Add 3 people');
  await advanceTime(REQUEST_TIMEOUT_MS);
  releaseResponses();
};

const getKeyCount = () =>
  new Set(server.getRequests(ADD_ROUTE).map(({ idempotencyKey }) => idempotencyKey)).size;

test('the second tap adds the party', async () => {
  await openWalkInSheet();

  await pressButton('Add 3 people');

  expect(await screen.findByText('Walk-in added: 3 people')).toBeOnTheScreen();
  expect(screen.queryByText('Add a walk-in')).toBeNull();
});

test('the request carries the typed name', async () => {
  await openWalkInSheet();
  await fillField('Name (optional)', ' Uncle Rashid ');

  await pressButton('Add 1 person');

  expect(server.getRequests(ADD_ROUTE)[0]?.body).toEqual({ spots: 1, guestName: 'Uncle Rashid' });
});

test('sizes above the spots left are disabled', async () => {
  await openWalkInSheet(2);

  expect(await findButton('Add 2 people')).toBeEnabled();
  expect(await findButton('Add 3 people')).toBeDisabled();
});

test('a party can have up to 20 people', async () => {
  await openWalkInSheet();

  await pressButton('Larger party');

  expect(await findButton('Add 20 people')).toBeEnabled();
});

test('a press during a request adds no second party', async () => {
  await openWalkInSheet();
  server.stall(ADD_ROUTE);

  await pressButton('Add 3 people');
  await pressButton('Add 2 people');

  expect(server.getRequests(ADD_ROUTE)).toHaveLength(1);
});

test('a refusal shows the live count', async () => {
  await openWalkInSheet();
  server.fail(ADD_ROUTE, 'FULL', { spotsLeft: 1 });

  await pressButton('Add 3 people');

  expect(await screen.findByText('Not enough spots: only 1 is left now.')).toBeOnTheScreen();
});

test('a retry after a timeout repeats the idempotency key', async () => {
  await addWithoutAnswer();

  await pressButton('Try again');

  expect(server.getRequests(ADD_ROUTE)).toHaveLength(2);
  expect(getKeyCount()).toBe(1);
});

test('the same party keeps its idempotency key after a retry fails', async () => {
  await addWithoutAnswer();
  server.fail(ADD_ROUTE, 'SERVICE_UNAVAILABLE');
  await pressButton('Try again');

  await pressButton('Try again');

  expect(server.getRequests(ADD_ROUTE)).toHaveLength(3);
  expect(getKeyCount()).toBe(1);
});

test('the retry is still offered after the sheet is closed', async () => {
  await addWithoutAnswer();
  await pressButton('Close');

  await pressButton('Review');

  expect(await screen.findByText('3 people may not have been added')).toBeOnTheScreen();
});

test('another party after a timeout gets a new idempotency key', async () => {
  await addWithoutAnswer();
  await pressButton('Add someone else');

  await pressButton('Add 3 people');

  expect(getKeyCount()).toBe(2);
});

test('undo removes the party that was just added', async () => {
  await openWalkInSheet();
  await pressButton('Add 3 people');

  await pressButton('Undo');

  expect(await screen.findByText('Walk-in removed')).toBeOnTheScreen();
  expect(server.getRequests(REMOVE_ROUTE)[0]?.path.reservationId).toBe(WALK_IN.id);
});

test('undo succeeds when the party is already removed', async () => {
  await openWalkInSheet();
  await pressButton('Add 3 people');
  server.fail(REMOVE_ROUTE, 'NOT_FOUND');

  await pressButton('Undo');

  expect(await screen.findByText('Walk-in removed')).toBeOnTheScreen();
});

test('a row removes its walk-in after a confirmation', async () => {
  const session = await data.createSession();
  const totals = await session.mosque.admin.request('GET /sessions/{sessionId}/roster/totals', {
    path: { sessionId: session.id },
  });
  server.override('GET /sessions/{sessionId}/roster', () => ({ ...buildPage([WALK_IN]), totals }));
  await openRoster(session);
  await pressButton('Remove Walk-in, 3 spots');

  await pressButton('Remove walk-in');

  expect(server.getRequests(REMOVE_ROUTE)).toHaveLength(1);
});

test('the button is disabled before check-in opens', async () => {
  await openRoster(await data.createSession(), '12:00');

  expect(await findButton('Walk-in')).toBeDisabled();
});

test('the sizes are disabled when the connection drops', async () => {
  await openWalkInSheet();

  await setConnected(false);

  expect(await findButton('Add 1 person')).toBeDisabled();
});
