import { fireEvent, screen } from '@testing-library/react-native';

import { toInstant } from '../api/testData';
import { getMosquePath, getReservePath } from '../screenPaths';
import {
  advanceTime,
  data,
  findButton,
  openApp,
  pressButton,
  pressRow,
  server,
  setTime,
} from '../testApp';
import { openReservation } from './openReservation';

const createFullSession = () => data.createReservation({ capacity: 2, spots: 2 });

const createWaitlistEntry = async () => {
  const { session, user: holder, reservation: heldReservation } = await createFullSession();
  const user = await data.createUser();
  const entry = await data.joinWaitlist(user, session, 2);
  return { session, user, entry, freeSpots: () => data.cancel(holder, heldReservation) };
};

describe('joining', () => {
  test('a full row leads to an entry with its position and no code', async () => {
    const { session } = await createWaitlistEntry();
    await openApp(getMosquePath(session.mosque), await data.createUser());
    await pressRow(/1:30 PM.*Full.*Join waitlist/);

    await pressButton('Join waitlist for 1 spot');

    expect(await screen.findByText('Waitlist · 2nd')).toBeOnTheScreen();
    expect(screen.queryByLabelText('QR code for check-in')).not.toBeOnTheScreen();
  });

  test('a party larger than the spots left can join', async () => {
    const user = await data.createUser();
    await openApp(getReservePath(await data.createSession({ capacity: 2 })), user);
    await pressButton('Join waitlist');

    await pressButton('Join waitlist for 3 spots');

    expect(await data.listReservations(user)).toMatchObject([{ status: 'waitlisted', spots: 3 }]);
  });

  test('a party that fits by the time it joins is reserved', async () => {
    const { session, user: holder, reservation } = await createFullSession();
    await openApp(getReservePath(session), await data.createUser());
    await findButton('Join waitlist for 1 spot');
    await data.cancel(holder, reservation);

    await pressButton('Join waitlist for 1 spot');

    expect(await screen.findByText('1 spot reserved')).toBeOnTheScreen();
  });

  test('the offer ends unprompted 30 minutes before the start', async () => {
    const { session } = await createFullSession();
    await openApp(getMosquePath(session.mosque), await data.createUser());
    await screen.findByText('Join waitlist');

    setTime(toInstant('13:00'));
    await advanceTime(1000);

    expect(screen.queryByText('Join waitlist')).not.toBeOnTheScreen();
  });
});

describe('an entry', () => {
  test('can be left after a confirmation', async () => {
    const { user, entry } = await createWaitlistEntry();
    await openReservation(user, entry);
    await pressButton('Leave waitlist');

    const [, confirmButton] = screen.getAllByRole('button', { name: 'Leave waitlist' });
    fireEvent.press(confirmButton!);

    expect(await screen.findByText('You have left the waitlist')).toBeOnTheScreen();
    expect(await data.listReservations(user)).toMatchObject([{ status: 'cancelled' }]);
  });

  test('shows its code unprompted once it is promoted', async () => {
    const { user, entry, freeSpots } = await createWaitlistEntry();
    await openReservation(user, entry);
    await freeSpots();

    await advanceTime(15_000);

    expect(await screen.findByLabelText('QR code for check-in')).toBeOnTheScreen();
  });

  test('is explained once it has expired', async () => {
    const { user, entry } = await createWaitlistEntry();
    setTime(toInstant('13:00'));
    await server.runJobs();

    await openReservation(user, entry);

    expect(screen.getByText(/The waitlist closed before/)).toBeOnTheScreen();
  });

  test('leaves another time open, with a warning that reserving it ends the entry', async () => {
    const { user, session } = await createWaitlistEntry();
    await data.createSession({ mosque: session.mosque, localTime: '14:30' });
    await openApp(getMosquePath(session.mosque), user);

    await pressButton(/2:30 PM/);

    expect(await screen.findByText(/takes you off the waitlist for 1:30 PM/)).toBeOnTheScreen();
  });
});
