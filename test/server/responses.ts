import { fromAbsolute, parseDate, parseDateTime, toCalendarDate } from '@internationalized/date';

import type { Schemas } from '../api/routes';
import {
  isActive,
  isWaitlisted,
  MINUTE_MS,
  type MosqueRow,
  type ReservationRow,
  type SessionRow,
  type Store,
  type UserRow,
} from './store';

const formatLocalTime = (time: number, timeZone: string): string =>
  new Date(time).toLocaleTimeString('en-GB', { timeZone, timeStyle: 'short' });

const getZoneFields = (time: number, timeZone: string) => ({
  utcOffsetMinutes: fromAbsolute(time, timeZone).offset / MINUTE_MS,
  zoneLabel: new Intl.DateTimeFormat('en-GB', { timeZone, timeZoneName: 'short' })
    .formatToParts(time)
    .find(({ type }) => type === 'timeZoneName')!.value,
});

export const addDays = (date: string, days: number): string =>
  parseDate(date).add({ days }).toString();

export const toMosque = (store: Store, { requesterId, ...row }: MosqueRow): Schemas['Mosque'] => {
  const today = toCalendarDate(fromAbsolute(store.now, row.timezone));
  return {
    ...row,
    ...getZoneFields(store.now, row.timezone),
    today: today.toString(),
    todayEndsAt: today.add({ days: 1 }).toDate(row.timezone).toISOString(),
  };
};

export const toSession = (store: Store, row: SessionRow): Schemas['PrayerSession'] => {
  const { timezone } = store.getMosque(row.mosqueId);
  const startTime = parseDateTime(`${row.date}T${row.localTime}`).toDate(timezone).getTime();
  const toInstant = (minutes: number) => new Date(startTime + minutes * MINUTE_MS).toISOString();
  return {
    ...row,
    ...getZoneFields(startTime, timezone),
    spotsLeft: store.getSpotsLeft(row),
    startsAt: toInstant(0),
    locksAt: toInstant(0),
    waitlistClosesAt: toInstant(-30),
    checkInOpensAt: toInstant(-60),
    checkInClosesAt: toInstant(30),
    checkInOpensLocalTime: formatLocalTime(startTime - 60 * MINUTE_MS, timezone),
    checkInClosesLocalTime: formatLocalTime(startTime + 30 * MINUTE_MS, timezone),
  };
};

export const toTimetableSession = (
  store: Store,
  user: UserRow,
  row: SessionRow,
): Schemas['TimetableSession'] => {
  const held = store.findGroupReservation(user, row);
  return {
    ...toSession(store, row),
    groupHeld: held !== undefined && isActive(held),
    groupReservation: held
      ? {
          id: held.id,
          sessionId: held.sessionId,
          status: held.status,
          spots: held.spots,
          localTime: store.getSession(held.sessionId).localTime,
        }
      : null,
  };
};

const toReservationFields = (store: Store, row: ReservationRow) => {
  const { id, sessionId, spots, attendeeNote, status, checkedInAt } = row;
  const { timezone } = store.getMosque(store.getSession(sessionId).mosqueId);
  return {
    id,
    sessionId,
    spots,
    attendeeNote,
    status,
    checkedInAt,
    checkedInLocalTime: checkedInAt && formatLocalTime(Date.parse(checkedInAt), timezone),
    checkInCode: isWaitlisted(row) ? null : row.checkInCode,
  };
};

export const toReservation = (store: Store, row: ReservationRow): Schemas['Reservation'] => {
  const session = store.getSession(row.sessionId);
  const { requesterId, hijriOffsetDays, createdAt, ...mosque } = store.getMosque(session.mosqueId);
  const waitlist = store.listSessionReservations(session.id).filter(isWaitlisted);
  return {
    ...toReservationFields(store, row),
    createdAt: row.createdAt,
    updatedAt: row.updatedAt,
    checkedInBy: row.checkedInBy,
    waitlistPosition: isWaitlisted(row) ? waitlist.indexOf(row) + 1 : null,
    session: toSession(store, session),
    mosque,
  };
};

export const toRosterEntry = (store: Store, row: ReservationRow): Schemas['RosterEntry'] => ({
  ...toReservationFields(store, row),
  displayName: row.userId && store.getUser(row.userId).displayName,
  isWalkIn: false,
});
