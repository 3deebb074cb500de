import type { ApiClient } from '@/lib/api/client';
import type { StaffAssignment, StaffMember, StaffPage } from '@/lib/api/schema';

export const listStaff = async (client: ApiClient, mosqueId: string): Promise<StaffMember[]> =>
  (await client.get<StaffPage>(`/mosques/${mosqueId}/admins`)).data.items;

export const assignStaff = async (
  client: ApiClient,
  mosqueId: string,
  body: StaffAssignment,
): Promise<StaffMember> => (await client.post(`/mosques/${mosqueId}/admins`, body)).data;

export const removeStaff = async (
  client: ApiClient,
  mosqueId: string,
  userId: string,
): Promise<void> => {
  await client.delete(`/mosques/${mosqueId}/admins/${userId}`);
};
