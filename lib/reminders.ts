import type { Reservation } from '@/lib/api/schema';
import { MINUTE_MS } from '@/lib/clock';

const REMINDER_LEAD_MS = 60 * MINUTE_MS;

export const getReminderTime = ({ session }: Reservation): number =>
  Date.parse(session.startsAt) - REMINDER_LEAD_MS;

/** False once the reminder is due, so a booking made inside the last hour gets none. */
export const needsReminder = (reservation: Reservation, now: number): boolean =>
  reservation.status === 'reserved' && now < getReminderTime(reservation);
