import type { Schemas } from './api/routes';
import type { TestMosque } from './api/testData';

// Builders for the responses of routes that tests supply through `server.override`.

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
