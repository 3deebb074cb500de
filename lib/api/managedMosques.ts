import type { ApiClient } from '@/lib/api/client';
import type { ManagedMosquePage, MosqueRejection, operations } from '@/lib/api/schema';

export const listManagedMosques = async (
  client: ApiClient,
  params: operations['listManagedMosques']['parameters']['query'],
): Promise<ManagedMosquePage> => (await client.get('/admin/mosques', { params })).data;

/** `approve` also restores a suspended mosque. */
export type MosqueDecision =
  { action: 'approve' | 'suspend' } | ({ action: 'reject' } & MosqueRejection);

export const submitMosqueDecision = async (
  client: ApiClient,
  mosqueId: string,
  { action, ...body }: MosqueDecision,
): Promise<void> => {
  await client.post(`/mosques/${mosqueId}/${action}`, action === 'reject' ? body : undefined);
};
