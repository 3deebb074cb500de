import { randomUUID } from 'node:crypto';

import { matchesSearch } from '@/lib/search';

import type { Schemas } from '../../api/routes';
import { buildPage } from '../../factories';
import { getDistanceM } from '../geography';
import type { Handlers } from '../handlers';
import { addDays, toMosque, toSession, toTimetableSession } from '../responses';
import type { MosqueRow, SessionRow, Store } from '../store';

const listSessions = (store: Store, mosque: MosqueRow): SessionRow[] =>
  store.sessions
    .filter(({ mosqueId }) => mosqueId === mosque.id)
    .sort((a, b) => a.date.localeCompare(b.date) || a.localTime.localeCompare(b.localTime));

const findNextSession = (store: Store, mosque: MosqueRow): Schemas['PrayerSession'] | null =>
  listSessions(store, mosque)
    .map((row) => toSession(store, row))
    .find(({ status, startsAt }) => status === 'scheduled' && !store.hasReached(startsAt)) ?? null;

export const mosqueHandlers: Handlers = {
  'GET /mosques': ({ store, query: { q, lat, lng } }) =>
    buildPage(
      store.mosques
        .filter(({ status }) => status === 'approved')
        .filter(({ name, area, addressText }) =>
          matchesSearch(`${name} ${area} ${addressText}`, q ?? ''),
        )
        .map((row) => ({
          ...toMosque(store, row),
          distanceM: lat == null || lng == null ? null : getDistanceM({ lat, lng }, row),
          nextSession: findNextSession(store, row),
        }))
        .sort((a, b) => (a.distanceM ?? 0) - (b.distanceM ?? 0) || a.name.localeCompare(b.name)),
    ),

  'POST /mosques': ({ store, user, body }) => {
    const mosque: MosqueRow = {
      id: randomUUID(),
      area: '',
      maxSpotsPerBooking: 5,
      checkInRadiusM: 300,
      hijriOffsetDays: 0,
      status: 'pending',
      createdAt: store.timestamp,
      requesterId: user.id,
      ...body,
    };
    store.mosques.push(mosque);
    return toMosque(store, mosque);
  },

  'GET /mosques/{mosqueId}': ({ store, path }) => toMosque(store, store.getMosque(path.mosqueId)),

  'PATCH /mosques/{mosqueId}': ({ store, user, path, body }) => {
    store.requireStaff(user, path.mosqueId);
    return toMosque(store, Object.assign(store.getMosque(path.mosqueId), body));
  },

  'POST /mosques/{mosqueId}/approve': ({ store, user, path }) => {
    store.requireStaff(user, null);
    const mosque = store.getMosque(path.mosqueId);
    if (mosque.status === 'pending') {
      store.getUser(mosque.requesterId).roles.push({ mosqueId: mosque.id, role: 'admin' });
    }
    mosque.status = 'approved';
    return toMosque(store, mosque);
  },

  'POST /mosques/{mosqueId}/suspend': ({ store, user, path }) => {
    store.requireStaff(user, null);
    const mosque = store.getMosque(path.mosqueId);
    mosque.status = 'suspended';
    return toMosque(store, mosque);
  },

  'GET /mosques/{mosqueId}/sessions': ({ store, user, path, query }) => {
    const mosque = store.getMosque(path.mosqueId);
    const firstDate = query.date ?? toMosque(store, mosque).today;
    const endDate = addDays(firstDate, query.days ?? 1);
    return buildPage(
      listSessions(store, mosque)
        .filter(({ date }) => firstDate <= date && date < endDate)
        .map((row) => toTimetableSession(store, user, row)),
    );
  },
};
