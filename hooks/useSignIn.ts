import { useMutation } from '@tanstack/react-query';

import { useAuth } from '@/contexts/AuthContext';
import { usePreferences } from '@/contexts/PreferencesContext';
import { requestSignInCode, revokeToken, verifySignInCode } from '@/lib/api/auth';
import type { SignInRequest } from '@/lib/api/schema';

export const useRequestSignInCode = () => {
  const { client } = useAuth();
  const { language } = usePreferences();

  return useMutation({
    mutationFn: (email: string) => requestSignInCode(client, { email, language }),
  });
};

export const useVerifySignInCode = () => {
  const { client, storeSignIn } = useAuth();

  return useMutation({
    mutationFn: async (body: SignInRequest) => storeSignIn(await verifySignInCode(client, body)),
  });
};

export const useSignOut = () => {
  const { client, clearSignIn } = useAuth();

  return useMutation({
    mutationFn: () => {
      // Signing out also works offline, where the token cannot be revoked and expires instead.
      revokeToken(client).catch(() => undefined);
      return clearSignIn();
    },
  });
};
