import { createUniqueEmail, type TestData, type TestSession } from './testData';

export const getRosterPath = ({ mosque }: Pick<TestSession, 'mosque'>): string =>
  `/admin/${mosque.id}?tab=roster`;

export const getScannerPath = ({ id, mosque }: TestSession): string =>
  `/admin/${mosque.id}/scan?sessionId=${id}`;

/** Reserves for a new user named `displayName`. */
export const reserveAs = async (
  data: TestData,
  session: TestSession,
  displayName: string,
  spots = 2,
  attendeeNote = '',
) => {
  const user = await data.createUser({ displayName });
  const reservation = await data.reserve(user, session, spots, attendeeNote);
  return { ...reservation, code: reservation.checkInCode!, user };
};

/** Needs the real server, since the in-memory one has no staff routes. */
export const createVolunteer = async (data: TestData, { mosque }: TestSession) => {
  const email = createUniqueEmail();
  await mosque.admin.request('POST /mosques/{mosqueId}/admins', {
    path: { mosqueId: mosque.id },
    body: { email, role: 'volunteer' },
  });
  return data.createUser({ displayName: 'Zayd', email });
};
