import {
  useMutation,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';

import { useApiClient } from '@/contexts/AuthContext';
import { useMeasurePosition } from '@/hooks/useMeasurePosition';
import { queryKeys } from '@/lib/api/queryKeys';
import {
  cancelReservation,
  checkInReservation,
  createReservation,
  joinWaitlist,
  updateReservation,
} from '@/lib/api/reservations';
import type {
  Reservation,
  ReservationCreate,
  ReservationPage,
  ReservationUpdate,
} from '@/lib/api/schema';
import { invalidateBookingQueries } from '@/lib/cache/invalidation';
import { playHaptic } from '@/lib/haptics';

/** Puts the saved reservation on the first page. Screens sort the list themselves. */
const cacheReservation = (queryClient: QueryClient, reservation: Reservation) => {
  queryClient.setQueryData<InfiniteData<ReservationPage>>(queryKeys.reservationList, (data) => {
    const { pages, pageParams } = data ?? {
      pages: [{ items: [], nextCursor: null }],
      pageParams: [undefined],
    };
    return {
      pageParams,
      pages: pages.map(({ items, nextCursor }, index) => {
        const otherItems = items.filter(({ id }) => id !== reservation.id);
        return { items: index === 0 ? [reservation, ...otherItems] : otherItems, nextCursor };
      }),
    };
  });
};

/** Refetches after a failure too: a refusal or a timeout means that the cache may be wrong. */
const useReservationMutation = <Variables = void>(
  mutationFn: (variables: Variables) => Promise<Reservation>,
  onSaved?: () => void,
) => {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn,
    onSuccess: (reservation) => {
      playHaptic('success');
      cacheReservation(queryClient, reservation);
      onSaved?.();
    },
    onError: () => playHaptic('error'),
    onSettled: () => invalidateBookingQueries(queryClient),
  });
};

export interface BookingRequest {
  body: ReservationCreate;
  isWaitlist: boolean;
  idempotencyKey: string;
}

export const useCreateReservation = () => {
  const client = useApiClient();

  return useReservationMutation(({ body, isWaitlist, idempotencyKey }: BookingRequest) =>
    (isWaitlist ? joinWaitlist : createReservation)(client, body, idempotencyKey),
  );
};

export const useUpdateReservation = (reservationId: string) => {
  const client = useApiClient();

  return useReservationMutation((changes: ReservationUpdate) =>
    updateReservation(client, reservationId, changes),
  );
};

/** `onCancelled` runs even though the cancellation unmounts the sheet that requested it. */
export const useCancelReservation = (reservationId: string, onCancelled: () => void) => {
  const client = useApiClient();

  return useReservationMutation(() => cancelReservation(client, reservationId), onCancelled);
};

/** Rejects with a `PositionError` when the device cannot prove where it is. */
export const useSelfCheckIn = ({ id, mosque }: Reservation) => {
  const client = useApiClient();
  const measurePosition = useMeasurePosition();

  return useReservationMutation(async () => {
    const { lat, lng } = await measurePosition(mosque.checkInRadiusM);
    return checkInReservation(client, id, { lat, lng });
  });
};
