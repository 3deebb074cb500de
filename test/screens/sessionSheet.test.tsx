import { screen } from '@testing-library/react-native';

import { TOMORROW, toInstant, type TestSession } from '../api/testData';
import {
  advanceTime,
  data,
  fillField,
  findButton,
  openApp,
  pressButton,
  server,
  setTime,
} from '../testApp';

const UPDATE_ROUTE = 'PATCH /sessions/{sessionId}';

const openSession = async ({ mosque }: TestSession, name = /^Jumu’ah/) => {
  await openApp(`/admin/${mosque.id}?tab=schedule`, mosque.admin);
  await pressButton(name);
};

describe('editing', () => {
  it('sends only the changed fields', async () => {
    await openSession(await data.createSession());
    await pressButton('Edit session');
    await fillField('Iqamah time', '13:45');

    await pressButton('Save changes');

    expect(server.getRequests(UPDATE_ROUTE).map(({ body }) => body)).toEqual([
      { localTime: '13:45' },
    ]);
  });

  it('shows the saved change in the list', async () => {
    await openSession(await data.createSession());
    await pressButton('Edit session');
    await fillField('Capacity', '75');

    await pressButton('Save changes');

    expect(await screen.findByText('0 of 75')).toBeVisible();
  });

  it('refuses a capacity below the booked spots', async () => {
    const session = await data.createSession({ capacity: 50 });
    await data.bookSpots(session, 30);
    await openSession(session);
    await pressButton('Edit session');
    await fillField('Capacity', '20');

    await pressButton('Save changes');

    expect(await screen.findByText(/^30 spots are already reserved/)).toBeVisible();
    expect(await data.getSpotsLeft(session)).toBe(20);
  });

  it('keeps the input after a failed save', async () => {
    await openSession(await data.createSession());
    await pressButton('Edit session');
    await fillField('Note (optional)', 'Urdu khutbah');
    server.fail(UPDATE_ROUTE, 'SERVICE_UNAVAILABLE');

    await pressButton('Save changes');

    expect(await screen.findByText(/^Saff is busy/)).toBeVisible();
    expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('Urdu khutbah');
  });

  it('offers no prayer or date once there is a reservation', async () => {
    await openSession((await data.createReservation()).session);

    await pressButton('Edit session');

    expect(screen.getByLabelText('Iqamah time')).toBeVisible();
    expect(screen.queryByLabelText('Date')).toBeNull();
    expect(screen.queryByRole('radio')).toBeNull();
  });

  it('drops a changed date when a reservation arrives during the edit', async () => {
    const session = await data.createSession();
    await openSession(session);
    await pressButton('Edit session');
    await fillField('Date', TOMORROW);
    await fillField('Capacity', '75');
    await data.bookSpots(session, 1);
    await advanceTime(10_000);

    await pressButton('Save changes');

    expect(server.getRequests(UPDATE_ROUTE).map(({ body }) => body)).toEqual([{ capacity: 75 }]);
  });

  it('offers no time once the prayer has started', async () => {
    const session = await data.createSession();
    setTime(toInstant('13:31'));
    await openSession(session);

    await pressButton('Edit session');

    expect(screen.getByLabelText('Capacity')).toBeVisible();
    expect(screen.queryByLabelText('Iqamah time')).toBeNull();
  });
});

describe('cancelling', () => {
  it('counts the people with spots and those on the waitlist', async () => {
    const { session } = await data.createReservation({ capacity: 3, spots: 3 });
    await data.joinWaitlist(await data.createUser(), session, 2);
    await openSession(session);

    await pressButton('Cancel session');

    expect(await screen.findByText('This affects 5 people')).toBeVisible();
  });

  it('marks the session as cancelled after the confirmation', async () => {
    await openSession((await data.createReservation()).session);
    await pressButton('Cancel session');

    await pressButton('Cancel session');

    expect(await screen.findByText('Cancelled')).toBeVisible();
  });

  it('is not offered after check-in has closed', async () => {
    const session = await data.createSession();
    setTime(toInstant('14:00'));

    await openSession(session);

    expect(await findButton('Open roster')).toBeVisible();
    expect(screen.queryByText('Cancel session')).toBeNull();
  });
});

describe('deleting', () => {
  it('removes a session without reservations', async () => {
    await openSession(await data.createSession());
    await pressButton('Delete session');

    await pressButton('Delete session');

    expect(await screen.findByText('No prayer times yet')).toBeVisible();
  });

  it('is not offered for a session whose only reservation was cancelled', async () => {
    const { user, session, reservation } = await data.createReservation();
    await data.cancel(user, reservation);

    await openSession(session);

    expect(await screen.findByText(/can be cancelled but not deleted/)).toBeVisible();
    expect(screen.queryByText('Delete session')).toBeNull();
  });
});

it('opens the roster of the chosen session', async () => {
  const { mosque } = await data.createSession();
  const { session } = await data.createReservation({ mosque, prayer: 'isha', localTime: '19:30' });
  await openSession(session, /^Isha/);

  await pressButton('Open roster');

  expect(await screen.findByText('Maryam')).toBeVisible();
});
