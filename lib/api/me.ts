import type { ApiClient } from '@/lib/api/client';
import type { User, UserUpdate } from '@/lib/api/schema';

export const getMe = async (client: ApiClient): Promise<User> => (await client.get('/me')).data;

export const updateMe = async (client: ApiClient, body: UserUpdate): Promise<User> =>
  (await client.patch('/me', body)).data;
