import { queryKeys } from '@/lib/api/queryKeys';

const prefix = [...queryKeys.admin, 'door'];

export const doorKeys = {
  all: prefix,
  week: (mosqueId: string, firstDate: string) => [...prefix, 'week', mosqueId, firstDate],
  session: (sessionId: string) => [...prefix, 'session', sessionId],
  totals: (sessionId: string) => [...prefix, 'totals', sessionId],
  rosters: (sessionId: string) => [...prefix, 'roster', sessionId],
  roster: (sessionId: string, searchText: string) => [...prefix, 'roster', sessionId, searchText],
  checkIn: [...prefix, 'checkIn'],
};
