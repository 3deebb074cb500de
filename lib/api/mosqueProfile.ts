import type { ApiClient } from '@/lib/api/client';
import type { Mosque, MosqueCreate, MosqueUpdate, TimezonePage } from '@/lib/api/schema';

export const registerMosque = async (client: ApiClient, body: MosqueCreate): Promise<Mosque> =>
  (await client.post('/mosques', body)).data;

export const updateMosque = async (
  client: ApiClient,
  mosqueId: string,
  changes: MosqueUpdate,
): Promise<Mosque> => (await client.patch(`/mosques/${mosqueId}`, changes)).data;

export const listTimezones = async (client: ApiClient): Promise<string[]> =>
  (await client.get<TimezonePage>('/timezones')).data.items;
