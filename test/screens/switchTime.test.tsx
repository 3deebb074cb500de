import { screen } from '@testing-library/react-native';

import { advanceTime, data, findButton, pressButton } from '../testApp';
import { openNewReservation } from './openReservation';

/** Opens a reservation of 2 spots at 12:20, whose prayer has a second time at 14:30. */
const openWithSecondTime = async (capacity = 50) => {
  const second = await data.createSession({ localTime: '14:30', capacity });
  const created = await openNewReservation({ mosque: second.mosque, localTime: '12:20', spots: 2 });
  return { ...created, second };
};

const querySwitchButton = async () => {
  await advanceTime(1000);
  return screen.queryByRole('button', { name: 'Switch time' });
};

test('switching moves the reservation and keeps its code', async () => {
  const { user, reservation, second } = await openWithSecondTime();
  await pressButton('Switch time');

  await pressButton('Switch to 2:30 PM');

  expect(await screen.findByText('Switched to 2:30 PM')).toBeOnTheScreen();
  expect(await data.listReservations(user)).toMatchObject([
    { sessionId: second.id, checkInCode: reservation.checkInCode },
  ]);
});

test('a time that the party does not fit cannot be chosen', async () => {
  await openWithSecondTime(1);

  await pressButton('Switch time');

  expect(screen.getByRole('radio', { name: '2:30 PM' })).toBeDisabled();
});

test('a time that fills first leaves the reservation untouched', async () => {
  const { user, session, second } = await openWithSecondTime(2);
  await pressButton('Switch time');
  await findButton('Switch to 2:30 PM');
  await data.bookSpots(second, 2);

  await pressButton('Switch to 2:30 PM');

  expect(await screen.findByText(/now full/)).toBeOnTheScreen();
  expect(await data.listReservations(user)).toMatchObject([{ sessionId: session.id }]);
});

test('switching is not offered to another prayer', async () => {
  const { mosque } = await data.createSession({ prayer: 'asr', localTime: '15:00' });

  await openNewReservation({ mosque });

  expect(await querySwitchButton()).not.toBeOnTheScreen();
});

test('switching is not offered after check-in', async () => {
  await openWithSecondTime();
  await findButton('Switch time');

  await pressButton('Check in');

  expect(await querySwitchButton()).not.toBeOnTheScreen();
});
