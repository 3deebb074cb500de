import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useAuth } from '@/contexts/AuthContext';
import { getMe, updateMe } from '@/lib/api/me';
import { queryKeys } from '@/lib/api/queryKeys';
import type { UserUpdate } from '@/lib/api/schema';

export const useMe = () => {
  const { client } = useAuth();

  return useQuery({ queryKey: queryKeys.me, queryFn: () => getMe(client) });
};

export const useUpdateMe = () => {
  const { client } = useAuth();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (changes: UserUpdate) => updateMe(client, changes),
    onSuccess: (user) => {
      queryClient.setQueryData(queryKeys.me, user);
    },
  });
};
