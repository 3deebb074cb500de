import type { ApiClient } from '@/lib/api/client';
import type { SignInCodeRequest, SignInRequest, SignInResult } from '@/lib/api/schema';

export const requestSignInCode = async (
  client: ApiClient,
  body: SignInCodeRequest,
): Promise<void> => {
  await client.post('/auth/code', body);
};

export const verifySignInCode = async (
  client: ApiClient,
  body: SignInRequest,
): Promise<SignInResult> => (await client.post('/auth/verify', body)).data;

export const revokeToken = async (client: ApiClient): Promise<void> => {
  await client.post('/auth/sign-out');
};
