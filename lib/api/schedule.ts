import type { ApiClient } from '@/lib/api/client';
import type {
  CopyWeekRequest,
  PrayerSession,
  SessionBatchResult,
  SessionCreate,
  SessionRepeat,
  SessionUpdate,
} from '@/lib/api/schema';

export const createSession = async (
  client: ApiClient,
  mosqueId: string,
  body: SessionCreate,
): Promise<PrayerSession> => (await client.post(`/mosques/${mosqueId}/sessions`, body)).data;

export const repeatSession = async (
  client: ApiClient,
  mosqueId: string,
  body: SessionRepeat,
): Promise<SessionBatchResult> =>
  (await client.post(`/mosques/${mosqueId}/sessions/repeat`, body)).data;

export const copyWeek = async (
  client: ApiClient,
  mosqueId: string,
  body: CopyWeekRequest,
): Promise<SessionBatchResult> =>
  (await client.post(`/mosques/${mosqueId}/sessions/copy-week`, body)).data;

export const updateSession = async (
  client: ApiClient,
  sessionId: string,
  changes: SessionUpdate,
): Promise<PrayerSession> => (await client.patch(`/sessions/${sessionId}`, changes)).data;

export const cancelSession = async (client: ApiClient, sessionId: string): Promise<PrayerSession> =>
  (await client.post(`/sessions/${sessionId}/cancel`)).data;

export const deleteSession = async (client: ApiClient, sessionId: string): Promise<void> => {
  await client.delete(`/sessions/${sessionId}`);
};
