import type { Schemas } from '../api/routes';
import type { Email } from '../api/testServer';
import { ApiFailure } from './apiFailure';

export type UserRow = Schemas['User'];
export type MosqueRow = Schemas['MosqueSummary'] &
  Pick<Schemas['Mosque'], 'hijriOffsetDays' | 'createdAt'> & { requesterId: string };
export type SessionRow = Required<Schemas['SessionCreate']> &
  Pick<Schemas['PrayerSession'], 'id' | 'mosqueId' | 'status'>;
export type ReservationRow = Omit<
  Schemas['Reservation'],
  'session' | 'mosque' | 'waitlistPosition' | 'checkedInLocalTime'
> & { userId: string | null; idempotencyKey: string | undefined };

interface SignInAttempt {
  code: string | null;
  expiresAt: number;
  failureCount: number;
  lockedUntil: number;
}

export const MINUTE_MS = 60_000;

const requireRow = <Row extends { id: string }>(rows: Row[], id: string | null): Row => {
  const row = rows.find((candidate) => candidate.id === id);
  if (!row) throw new ApiFailure('NOT_FOUND');
  return row;
};

export const isActive = ({ status }: ReservationRow): boolean =>
  status === 'reserved' || status === 'checked_in';

export const isWaitlisted = ({ status }: ReservationRow): boolean => status === 'waitlisted';

export const sumSpots = (reservations: ReservationRow[]): number =>
  reservations.reduce((total, { spots }) => total + spots, 0);

/** The tables and the clock of the in-memory server. Rows are in insertion order. */
export class Store {
  users: UserRow[] = [];
  mosques: MosqueRow[] = [];
  sessions: SessionRow[] = [];
  reservations: ReservationRow[] = [];
  readonly userIdsByToken = new Map<string, string>();
  readonly signInAttemptsByEmail = new Map<string, SignInAttempt>();
  readonly emails: Email[] = [];
  frozenTime: number | null = null;
  /** The number of requests other than GET, which stands in for a roster revision. */
  writeCount = 0;

  get now(): number {
    return this.frozenTime ?? Date.now();
  }

  get timestamp(): string {
    return new Date(this.now).toISOString();
  }

  hasReached(instant: string): boolean {
    return this.now >= Date.parse(instant);
  }

  getUser(id: string): UserRow {
    return requireRow(this.users, id);
  }

  getMosque(id: string): MosqueRow {
    return requireRow(this.mosques, id);
  }

  getSession(id: string): SessionRow {
    return requireRow(this.sessions, id);
  }

  getReservation(id: string): ReservationRow {
    return requireRow(this.reservations, id);
  }

  getOwnReservation(user: UserRow, id: string): ReservationRow {
    return requireRow(this.listUserReservations(user), id);
  }

  listUserReservations(user: UserRow): ReservationRow[] {
    return this.reservations.filter(({ userId }) => userId === user.id);
  }

  listSessionReservations(sessionId: string): ReservationRow[] {
    return this.reservations.filter((reservation) => reservation.sessionId === sessionId);
  }

  getSpotsLeft({ id, capacity }: SessionRow): number {
    return capacity - sumSpots(this.listSessionReservations(id).filter(isActive));
  }

  /** Returns the user's active or waitlisted reservation in the prayer group of `session`. */
  findGroupReservation(user: UserRow, session: SessionRow): ReservationRow | undefined {
    return this.listUserReservations(user).find((reservation) => {
      const { mosqueId, prayer, date } = this.getSession(reservation.sessionId);
      const isSameGroup =
        mosqueId === session.mosqueId && prayer === session.prayer && date === session.date;
      return isSameGroup && (isActive(reservation) || isWaitlisted(reservation));
    });
  }

  requireStaff(user: UserRow, mosqueId: string | null): void {
    const isStaff = user.roles.some((role) => role.mosqueId === null || role.mosqueId === mosqueId);
    if (!isStaff) throw new ApiFailure('FORBIDDEN');
  }
}
