import { screen } from '@testing-library/react-native';

import type { TestData, TestUser } from '../api/testData';
import { getReservationPath } from '../screenPaths';
import { data, openApp } from '../testApp';

/** Opens Reservation Detail and waits until it has loaded. */
export const openReservation = async (user: TestUser, reservation: { id: string }) => {
  await openApp(getReservationPath(reservation), user);
  await screen.findByText('Spots');
};

export const openNewReservation: TestData['createReservation'] = async (fields) => {
  const created = await data.createReservation(fields);
  await openReservation(created.user, created.reservation);
  return created;
};
