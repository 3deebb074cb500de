import { useQueryClient } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

/** Refetches stale queries when the user returns to a screen that stayed mounted. */
export const useRefetchOnFocus = (queryKey: readonly string[]): void => {
  const queryClient = useQueryClient();

  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries(
        { queryKey, type: 'active', stale: true },
        { cancelRefetch: false },
      );
    }, [queryClient, queryKey]),
  );
};
