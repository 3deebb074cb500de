import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCalendars } from 'expo-localization';

import { useApiClient } from '@/contexts/AuthContext';
import { useAdminMutation } from '@/hooks/useAdminMutation';
import { useMeasurePosition } from '@/hooks/useMeasurePosition';
import { listTimezones, registerMosque, updateMosque } from '@/lib/api/mosqueProfile';
import { queryKeys } from '@/lib/api/queryKeys';
import type { MosqueUpdate } from '@/lib/api/schema';

/** A position less accurate than this could put the check-in area on another street. */
const MAX_POSITION_ERROR_M = 100;

export const useRegisterMosque = () => useAdminMutation(registerMosque);

export const useUpdateMosque = (mosqueId: string) => {
  const queryClient = useQueryClient();

  return useAdminMutation(async (client, changes: MosqueUpdate) => {
    const mosque = await updateMosque(client, mosqueId, changes);
    queryClient.setQueryData(queryKeys.mosque(mosqueId), mosque);
    return mosque;
  });
};

export const useTimezones = () => {
  const client = useApiClient();

  return useQuery({
    queryKey: ['timezones'],
    queryFn: () => listTimezones(client),
    staleTime: Infinity,
  });
};

/** Empty when the device does not report a time zone. */
export const useDeviceTimezone = (): string => useCalendars()[0].timeZone ?? '';

/** Measures where the device is, as the mosque's position. Rejects with a `PositionError`. */
export const useMosquePosition = () => {
  const measurePosition = useMeasurePosition();

  return useMutation({ mutationFn: () => measurePosition(MAX_POSITION_ERROR_M) });
};
