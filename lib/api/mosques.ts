import type { ApiClient } from '@/lib/api/client';
import type { Mosque, MosquePage, operations } from '@/lib/api/schema';

export const listMosques = async (
  client: ApiClient,
  params: operations['listMosques']['parameters']['query'],
): Promise<MosquePage> => (await client.get('/mosques', { params })).data;

export const getMosque = async (client: ApiClient, mosqueId: string): Promise<Mosque> =>
  (await client.get(`/mosques/${mosqueId}`)).data;
