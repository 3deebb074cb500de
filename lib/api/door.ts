import type { AxiosResponseTransformer } from 'axios';

import type { ApiClient } from '@/lib/api/client';
import type {
  operations,
  PrayerSession,
  RosterEntry,
  RosterPage,
  RosterTotals,
  WalkInCreate,
} from '@/lib/api/schema';

export const getSession = async (client: ApiClient, sessionId: string): Promise<PrayerSession> =>
  (await client.get(`/sessions/${sessionId}`)).data;

export const getRoster = async (
  client: ApiClient,
  sessionId: string,
  params: operations['getRoster']['parameters']['query'],
): Promise<RosterPage> => (await client.get(`/sessions/${sessionId}/roster`, { params })).data;

export const getRosterTotals = async (
  client: ApiClient,
  sessionId: string,
): Promise<RosterTotals> => (await client.get(`/sessions/${sessionId}/roster/totals`)).data;

/** An error body is JSON, also when the request asks for an `arraybuffer`. */
const parseErrorBody: AxiosResponseTransformer = (data, headers) =>
  headers['content-type'] === 'application/json'
    ? JSON.parse(new TextDecoder().decode(data))
    : data;

/** Returns bytes, because decoding them to text would drop the byte order mark. */
export const exportRoster = async (client: ApiClient, sessionId: string): Promise<Uint8Array> => {
  const response = await client.get<ArrayBuffer>(`/sessions/${sessionId}/roster.csv`, {
    responseType: 'arraybuffer',
    transformResponse: parseErrorBody,
  });
  return new Uint8Array(response.data);
};

export const checkInByCode = async (
  client: ApiClient,
  sessionId: string,
  code: string,
): Promise<RosterEntry> => (await client.post(`/sessions/${sessionId}/checkin`, { code })).data;

export const addWalkIn = async (
  client: ApiClient,
  sessionId: string,
  body: WalkInCreate,
  idempotencyKey: string,
): Promise<RosterEntry> => {
  const headers = { 'Idempotency-Key': idempotencyKey };
  return (await client.post(`/sessions/${sessionId}/walk-ins`, body, { headers })).data;
};

export const removeWalkIn = async (
  client: ApiClient,
  sessionId: string,
  reservationId: string,
): Promise<void> => {
  await client.delete(`/sessions/${sessionId}/walk-ins/${reservationId}`);
};
