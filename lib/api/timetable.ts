import type { ApiClient } from '@/lib/api/client';
import type { operations, TimetablePage, TimetableSession } from '@/lib/api/schema';

export const getTimetable = async (
  client: ApiClient,
  mosqueId: string,
  params: operations['getTimetable']['parameters']['query'],
): Promise<TimetableSession[]> =>
  (await client.get<TimetablePage>(`/mosques/${mosqueId}/sessions`, { params })).data.items;
