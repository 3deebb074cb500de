import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useAuth } from '@/contexts/AuthContext';
import { deleteMe, getMe, listMosqueRequests, updateMe } from '@/lib/api/me';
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

export const useDeleteMe = () => {
  const { client, clearSignIn } = useAuth();

  return useMutation({
    mutationFn: async () => {
      await deleteMe(client);
      await clearSignIn();
    },
  });
};

export const useMosqueRequests = () => {
  const { client } = useAuth();

  return useQuery({
    queryKey: queryKeys.mosqueRequests,
    queryFn: () => listMosqueRequests(client),
  });
};
