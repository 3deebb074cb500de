import type { ApiClient } from '@/lib/api/client';
import type {
  Reservation,
  ReservationCheckIn,
  ReservationCreate,
  ReservationPage,
  ReservationUpdate,
} from '@/lib/api/schema';

export const listReservations = async (
  client: ApiClient,
  cursor?: string,
): Promise<ReservationPage> => (await client.get('/reservations', { params: { cursor } })).data;

export const getReservation = async (client: ApiClient, id: string): Promise<Reservation> =>
  (await client.get(`/reservations/${id}`)).data;

export const createReservation = async (
  client: ApiClient,
  body: ReservationCreate,
  idempotencyKey: string,
): Promise<Reservation> =>
  (await client.post('/reservations', body, { headers: { 'Idempotency-Key': idempotencyKey } }))
    .data;

export const joinWaitlist = async (
  client: ApiClient,
  { sessionId, ...body }: ReservationCreate,
  idempotencyKey: string,
): Promise<Reservation> => {
  const headers = { 'Idempotency-Key': idempotencyKey };
  return (await client.post(`/sessions/${sessionId}/waitlist`, body, { headers })).data;
};

export const updateReservation = async (
  client: ApiClient,
  id: string,
  body: ReservationUpdate,
): Promise<Reservation> => (await client.patch(`/reservations/${id}`, body)).data;

export const cancelReservation = async (client: ApiClient, id: string): Promise<Reservation> =>
  (await client.post(`/reservations/${id}/cancel`)).data;

export const checkInReservation = async (
  client: ApiClient,
  id: string,
  body: ReservationCheckIn,
): Promise<Reservation> => (await client.post(`/reservations/${id}/checkin`, body)).data;
