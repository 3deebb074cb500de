import { useServices } from '@/contexts/ServicesContext';
import { usePermission } from '@/hooks/usePermission';
import { PositionError } from '@/lib/positionError';
import type { Position } from '@/types/services';

/** Returns a function that asks for permission and measures, or rejects with a `PositionError`. */
export const useMeasurePosition = (): ((maxErrorM: number) => Promise<Position>) => {
  const { location } = useServices();
  const permission = usePermission('location');

  return async (maxErrorM) => {
    if ((await permission.request()) !== 'granted') {
      throw new PositionError('denied');
    }
    const position = await location.getPosition('precise');
    if (!position) {
      throw new PositionError('unavailable');
    }
    if (position.accuracyM !== null && position.accuracyM > maxErrorM) {
      throw new PositionError('inaccurate');
    }
    return position;
  };
};
