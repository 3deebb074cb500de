import type { ApiClient } from '@/lib/api/client';
import type { MosqueRequest, MosqueRequestPage, User, UserUpdate } from '@/lib/api/schema';

export const getMe = async (client: ApiClient): Promise<User> => (await client.get('/me')).data;

export const updateMe = async (client: ApiClient, body: UserUpdate): Promise<User> =>
  (await client.patch('/me', body)).data;

export const deleteMe = async (client: ApiClient): Promise<void> => {
  await client.delete('/me');
};

export const listMosqueRequests = async (client: ApiClient): Promise<MosqueRequest[]> =>
  (await client.get<MosqueRequestPage>('/me/mosque-requests')).data.items;
