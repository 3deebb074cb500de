import { screen } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';

import { toInstant } from '../api/testData';
import {
  advanceTime,
  data,
  device,
  expireRequestTimeout,
  fillField,
  findButton,
  openApp,
  pressButton,
  server,
  setTime,
} from '../testApp';
import { openNewReservation, openReservation } from './openReservation';

describe('pass', () => {
  test('the QR code holds the check-in code', async () => {
    const { reservation } = await openNewReservation();

    expect(screen.UNSAFE_getByType(QRCode).props.value).toBe(reservation.checkInCode);
  });

  test('a screen reader spells the code out', async () => {
    const { reservation } = await openNewReservation();

    const characters = [...reservation.checkInCode!].join(', ');
    expect(screen.getByLabelText(`Check-in code: ${characters}`)).toBeOnTheScreen();
  });

  test('shows the date, time, status and note', async () => {
    await openNewReservation({ attendeeNote: 'Yusuf' });

    for (const text of ['Fri 15 Jan', '1:30 PM', 'Reserved', 'Coming: Yusuf']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('shows the zone label when the zone differs from the phone', async () => {
    const mosque = await data.createMosque({ timezone: 'Europe/Berlin' });

    await openNewReservation({ mosque, localTime: '18:00' });

    expect(screen.getByText('6:00 PM CET')).toBeOnTheScreen();
  });

  test('the screen is bright while the QR code shows', async () => {
    await openNewReservation();

    expect(device.records.keepBrightCount).toBe(1);
  });

  test('leaving restores the brightness', async () => {
    await openNewReservation();

    await pressButton('Back');

    expect(device.records.keepBrightCount).toBe(0);
  });

  test('sharing sends the time, place and code', async () => {
    const { reservation } = await openNewReservation();

    await pressButton('Share with family');

    const [text] = device.records.sharedTexts;
    expect(text).toContain(
      'Jumu’ah · Friday 15 January · 1:30 PM\nMasjid al-Falah\n12 Orchard Road',
    );
    expect(text?.replaceAll(' ', '')).toContain(reservation.checkInCode);
  });

  test('a session cancelled by the mosque is explained and has no code', async () => {
    const { user, session, reservation } = await data.createReservation();
    await data.cancelSession(session);

    await openReservation(user, reservation);

    expect(screen.getByText('The mosque cancelled this prayer time.')).toBeOnTheScreen();
    expect(screen.queryByLabelText('QR code for check-in')).not.toBeOnTheScreen();
  });

  test('an unknown reservation is reported', async () => {
    await openApp('/reservation/unknown', await data.createUser());

    expect(await screen.findByText(/could not be found/)).toBeOnTheScreen();
  });
});

describe('changing spots', () => {
  test('saves the new number and note', async () => {
    const { user } = await openNewReservation({ spots: 2 });
    await pressButton('Change spots');
    await pressButton('Increase');
    await fillField('Who is coming? (optional)', 'Aisha');

    await pressButton('Save changes');

    expect(await screen.findByText('Reservation updated')).toBeOnTheScreen();
    expect(await data.listReservations(user)).toMatchObject([{ spots: 3, attendeeNote: 'Aisha' }]);
  });

  test("the maximum is the user's spots plus the spots left", async () => {
    await openNewReservation({ spots: 2, capacity: 3 });

    await pressButton('Change spots');

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ now: 2, max: 3 });
  });

  test('saving only the note keeps the spots that another phone set', async () => {
    const { user, reservation } = await openNewReservation({ spots: 2 });
    await data.change(user, reservation, { spots: 4 });
    await pressButton('Change spots');
    await fillField('Who is coming? (optional)', 'Aisha');

    await pressButton('Save changes');

    expect(await data.listReservations(user)).toMatchObject([{ spots: 4, attendeeNote: 'Aisha' }]);
  });

  test('FULL is shown and the reservation is unchanged', async () => {
    const { user, session } = await openNewReservation({ spots: 2, capacity: 3 });
    await pressButton('Change spots');
    await pressButton('Increase');
    await data.bookSpots(session, 1);

    await pressButton('Save changes');

    expect(await screen.findByText(/now full: 0 spots left/)).toBeOnTheScreen();
    expect(await data.listReservations(user)).toMatchObject([{ spots: 2 }]);
  });

  test('the sheet gives way to a cancellation made on another phone', async () => {
    const { user, reservation } = await openNewReservation();
    await pressButton('Change spots');
    await pressButton('Increase');
    await data.cancel(user, reservation);

    await pressButton('Save changes');

    expect(await screen.findByText('You cancelled this reservation.')).toBeOnTheScreen();
    expect(screen.queryByText('Save changes')).not.toBeOnTheScreen();
  });
});

describe('cancelling', () => {
  test('asks first and names the consequence', async () => {
    const { user } = await openNewReservation({ spots: 3 });

    await pressButton('Cancel');

    expect(screen.getByText(/Your 3 spots for Jumu’ah at 1:30 PM are released/)).toBeOnTheScreen();
    expect(await data.listReservations(user)).toMatchObject([{ status: 'reserved' }]);
  });

  test('confirming cancels and removes the code', async () => {
    await openNewReservation();
    await pressButton('Cancel');

    await pressButton('Cancel reservation');

    expect(await screen.findByText('You cancelled this reservation.')).toBeOnTheScreen();
    expect(screen.queryByLabelText('QR code for check-in')).not.toBeOnTheScreen();
  });

  test('declining closes the sheet without a request', async () => {
    await openNewReservation();
    await pressButton('Cancel');

    await pressButton('Keep reservation');

    expect(screen.queryByText('Cancel this reservation?')).not.toBeOnTheScreen();
    expect(server.getRequests('POST /reservations/{reservationId}/cancel')).toEqual([]);
  });

  test('the sheet closes when a request that timed out was saved', async () => {
    await openNewReservation();
    server.stall('POST /reservations/{reservationId}/cancel');
    await pressButton('Cancel');
    await pressButton('Cancel reservation');

    await expireRequestTimeout();

    expect(await screen.findByText('You cancelled this reservation.')).toBeOnTheScreen();
    expect(screen.queryByText('Cancel this reservation?')).not.toBeOnTheScreen();
  });

  test('a refusal is shown in the sheet', async () => {
    await openNewReservation();
    server.fail('POST /reservations/{reservationId}/cancel', 'LOCKED');
    await pressButton('Cancel');

    await pressButton('Cancel reservation');

    expect(await screen.findByText(/past its start/)).toBeOnTheScreen();
  });
});

test('Change and Cancel are disabled unprompted at the start time', async () => {
  await openNewReservation();

  setTime(toInstant('13:30'));
  await advanceTime(1000);

  expect(await findButton('Change spots')).toBeDisabled();
  expect(await findButton('Cancel')).toBeDisabled();
  expect(screen.getByText(/can no longer be changed or cancelled/)).toBeOnTheScreen();
});
