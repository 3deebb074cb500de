import type { Schemas } from './api/routes';

export const getMosquePath = ({ id }: { id: string }): string => `/mosque/${id}`;

export const getReservePath = ({ id, mosqueId }: Schemas['PrayerSession']): string =>
  `/reserve?mosqueId=${mosqueId}&sessionId=${id}`;

export const getReservationPath = ({ id }: { id: string }): string => `/reservation/${id}`;
