import { randomUUID } from 'node:crypto';

import type { Schemas } from './api/routes';
import { MOSQUE_FIELDS, START_TIME, TODAY, toInstant, type TestMosque } from './api/testData';

// Builders of API responses, for unit tests and for `server.override`.

export const buildPage = <Item>(items: Item[], nextCursor: string | null = null) => ({
  items,
  nextCursor,
});

export const buildManagedMosque = (
  { admin, ...mosque }: TestMosque,
  fields: Partial<Schemas['ManagedMosque']> = {},
): Schemas['ManagedMosque'] => ({
  ...mosque,
  role: 'admin',
  hasAdministrator: true,
  requesterName: admin.displayName,
  requesterEmail: admin.email,
  currentSession: null,
  ...fields,
});

export const buildMosqueRequest = (
  { admin, ...mosque }: TestMosque,
  fields: Partial<Schemas['MosqueRequest']> = {},
): Schemas['MosqueRequest'] => ({ ...mosque, rejectionReason: null, ...fields });

/** Jumu'ah today at 13:30 in London, with 50 free spots. Its instants follow `localTime` and `date`. */
export const buildSession = ({
  localTime = '13:30',
  date = TODAY,
  ...fields
}: Partial<Schemas['TimetableSession']> = {}): Schemas['TimetableSession'] => {
  const startTime = Date.parse(toInstant(localTime, date));
  const getInstant = (minutes: number) => new Date(startTime + minutes * 60_000).toISOString();
  return {
    id: randomUUID(),
    mosqueId: 'mosque',
    prayer: 'jumuah',
    date,
    localTime,
    utcOffsetMinutes: 0,
    zoneLabel: 'GMT',
    capacity: 50,
    spotsLeft: 50,
    status: 'scheduled',
    note: '',
    startsAt: getInstant(0),
    locksAt: getInstant(0),
    waitlistClosesAt: getInstant(-30),
    checkInOpensAt: getInstant(-60),
    checkInClosesAt: getInstant(30),
    checkInOpensLocalTime: getInstant(-60).slice(11, 16),
    checkInClosesLocalTime: getInstant(30).slice(11, 16),
    groupHeld: false,
    groupReservation: null,
    ...fields,
  };
};

export const buildMosqueSummary = (
  fields: Partial<Schemas['MosqueSummary']> = {},
): Schemas['MosqueSummary'] => ({
  ...MOSQUE_FIELDS,
  id: 'mosque',
  maxSpotsPerBooking: 5,
  checkInRadiusM: 300,
  status: 'approved',
  ...fields,
});

export const buildReservation = ({
  session = buildSession(),
  ...fields
}: Partial<Schemas['Reservation']> = {}): Schemas['Reservation'] => ({
  id: randomUUID(),
  sessionId: session.id,
  spots: 2,
  attendeeNote: '',
  status: 'reserved',
  checkInCode: 'K7M4PX29',
  checkedInAt: null,
  checkedInLocalTime: null,
  checkedInBy: null,
  waitlistPosition: null,
  createdAt: START_TIME,
  updatedAt: START_TIME,
  session,
  mosque: buildMosqueSummary(),
  ...fields,
});
