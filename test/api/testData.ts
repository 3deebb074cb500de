import { randomUUID } from 'node:crypto';

import { ApiClient } from './apiClient';
import type { Schemas } from './routes';
import { OPERATOR_EMAIL, type TestServer } from './testServer';

/** A Friday, on which London is on UTC. */
export const TODAY = '2027-01-15';
export const TOMORROW = '2027-01-16';

/** Returns the instant of `time` (`HH:MM`) in London. */
export const toInstant = (time: string, date = TODAY): string => `${date}T${time}:00Z`;

/** Returns `toInstant` as epoch milliseconds. */
export const toEpochMs = (time: string, date = TODAY): number => Date.parse(toInstant(time, date));

/** The instant at which every test starts. */
export const START_TIME = toInstant('12:00');

export const MOSQUE_POSITION = { lat: 52.47, lng: -1.856 };

export const MOSQUE_FIELDS = {
  name: 'Masjid al-Falah',
  area: 'Small Heath',
  addressText: '12 Orchard Road',
  timezone: 'Europe/London',
  ...MOSQUE_POSITION,
};

const METERS_PER_LATITUDE_DEGREE = 111_195;

export const getPositionAtDistance = (distanceM: number) => ({
  lat: MOSQUE_POSITION.lat + distanceM / METERS_PER_LATITUDE_DEGREE,
  lng: MOSQUE_POSITION.lng,
});

export const createUniqueEmail = (): string => `user-${randomUUID()}@example.com`;

export type TestUser = Schemas['User'] & {
  token: string;
  request: ApiClient['request'];
};

export type TestMosque = Schemas['Mosque'] & { admin: TestUser };
export type TestSession = Schemas['PrayerSession'] & { mosque: TestMosque };

type SessionFields = Partial<Schemas['SessionCreate']> & { mosque?: TestMosque };

/** Arranges data through the API, so the same calls work on both servers. */
export class TestData {
  readonly anonymous: ApiClient;

  constructor(private readonly server: TestServer) {
    this.anonymous = new ApiClient(server.api);
  }

  /** Returns the code of the latest sign-in e-mail to `email`. */
  async getSignInCode(email: string): Promise<string> {
    const emails = await this.server.getEmails();
    const code = emails
      .filter(({ to }) => to === email)
      .flatMap(({ body }) => body.match(/\b\d{6}\b/) ?? [])
      .at(-1);
    if (!code) throw new Error(`No sign-in code was sent to ${email}`);
    return code;
  }

  async signIn(email: string): Promise<TestUser> {
    await this.anonymous.request('POST /auth/code', { body: { email } });
    const code = await this.getSignInCode(email);
    const { token, user } = await this.anonymous.request('POST /auth/verify', {
      body: { email, code },
    });
    return { ...user, token, request: new ApiClient(this.server.api, token).request };
  }

  signInOperator(): Promise<TestUser> {
    return this.signIn(OPERATOR_EMAIL);
  }

  async createUser({ displayName = 'Maryam', email = createUniqueEmail() } = {}) {
    const user = await this.signIn(email);
    return { ...user, ...(await user.request('PATCH /me', { body: { displayName } })) };
  }

  /** Registers a pending mosque. `admin` is the requester, who gets that role on approval. */
  async registerMosque(
    fields: Partial<Schemas['MosqueCreate']> = {},
    requester?: TestUser,
  ): Promise<TestMosque> {
    const admin = requester ?? (await this.createUser({ displayName: 'Imran' }));
    const mosque = await admin.request('POST /mosques', {
      body: { ...MOSQUE_FIELDS, ...fields },
    });
    return { ...mosque, admin };
  }

  async createMosque(
    fields: Partial<Schemas['MosqueCreate']> = {},
    requester?: TestUser,
  ): Promise<TestMosque> {
    const { id, admin } = await this.registerMosque(fields, requester);
    const operator = await this.signInOperator();
    const mosque = await operator.request('POST /mosques/{mosqueId}/approve', {
      path: { mosqueId: id },
    });
    return { ...mosque, admin: { ...admin, ...(await admin.request('GET /me')) } };
  }

  /** Creates Jumu'ah today at 13:30 with 50 spots, at a new mosque, unless `fields` differ. */
  async createSession({ mosque, ...fields }: SessionFields = {}): Promise<TestSession> {
    mosque ??= await this.createMosque();
    const session = await mosque.admin.request('POST /mosques/{mosqueId}/sessions', {
      path: { mosqueId: mosque.id },
      body: { prayer: 'jumuah', date: TODAY, localTime: '13:30', capacity: 50, ...fields },
    });
    return { ...session, mosque };
  }

  reserve(user: TestUser, session: { id: string }, spots = 1, attendeeNote = '') {
    return user.request('POST /reservations', {
      body: { sessionId: session.id, spots, attendeeNote },
    });
  }

  /** Creates a user, a session and that user's reservation for it. */
  async createReservation({
    spots = 2,
    attendeeNote = '',
    ...sessionFields
  }: SessionFields & { spots?: number; attendeeNote?: string } = {}) {
    const user = await this.createUser();
    const session = await this.createSession(sessionFields);
    return { user, session, reservation: await this.reserve(user, session, spots, attendeeNote) };
  }

  change(user: TestUser, reservation: { id: string }, body: Schemas['ReservationUpdate']) {
    return user.request('PATCH /reservations/{reservationId}', {
      path: { reservationId: reservation.id },
      body,
    });
  }

  checkIn(user: TestUser, reservation: { id: string }, distanceM = 100) {
    return user.request('POST /reservations/{reservationId}/checkin', {
      path: { reservationId: reservation.id },
      body: getPositionAtDistance(distanceM),
    });
  }

  checkInAtDoor({ id, mosque }: TestSession, { checkInCode }: Schemas['Reservation']) {
    return mosque.admin.request('POST /sessions/{sessionId}/checkin', {
      path: { sessionId: id },
      body: { code: checkInCode! },
    });
  }

  cancelSession({ id, mosque }: TestSession) {
    return mosque.admin.request('POST /sessions/{sessionId}/cancel', { path: { sessionId: id } });
  }

  joinWaitlist(user: TestUser, session: { id: string }, spots = 1) {
    return user.request('POST /sessions/{sessionId}/waitlist', {
      path: { sessionId: session.id },
      body: { spots },
    });
  }

  cancel(user: TestUser, reservation: { id: string }) {
    return user.request('POST /reservations/{reservationId}/cancel', {
      path: { reservationId: reservation.id },
    });
  }

  /** Books `spotCount` spots for new users, in parties of at most the per-booking limit. */
  async bookSpots(session: TestSession, spotCount: number): Promise<void> {
    const limit = session.mosque.maxSpotsPerBooking;
    for (let remainingCount = spotCount; remainingCount > 0; remainingCount -= limit) {
      const user = await this.createUser({ displayName: 'Yusuf' });
      await this.reserve(user, session, Math.min(limit, remainingCount));
    }
  }

  getReservation(user: TestUser, reservation: { id: string }) {
    return user.request('GET /reservations/{reservationId}', {
      path: { reservationId: reservation.id },
    });
  }

  async listReservations(user: TestUser) {
    return (await user.request('GET /reservations')).items;
  }

  async getSpotsLeft({ id, mosque }: TestSession): Promise<number> {
    const session = await mosque.admin.request('GET /sessions/{sessionId}', {
      path: { sessionId: id },
    });
    return session.spotsLeft;
  }
}
