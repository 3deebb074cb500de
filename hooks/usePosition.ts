import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import { usePermission } from '@/hooks/usePermission';
import { queryKeys } from '@/lib/api/queryKeys';
import { MINUTE_MS } from '@/lib/clock';

/** Three decimals are about 100 m: enough to sort mosques, too coarse to identify a home. */
const roundCoordinate = (degrees: number): number => Number(degrees.toFixed(3));

/** The approximate position: undefined while it loads, null when it is denied or unavailable. */
export const usePosition = (): { lat: number; lng: number } | null | undefined => {
  const { location } = useServices();
  const { state: permissionState } = usePermission('location');
  const { data: position } = useQuery({
    queryKey: queryKeys.position,
    queryFn: async () => {
      const measured = await location.getPosition('approximate');
      return measured && { lat: roundCoordinate(measured.lat), lng: roundCoordinate(measured.lng) };
    },
    enabled: permissionState === 'granted',
    networkMode: 'always',
    staleTime: MINUTE_MS,
  });

  return permissionState === undefined || permissionState === 'granted' ? position : null;
};
