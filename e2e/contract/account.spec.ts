import { createUniqueEmail, toInstant, type TestData } from '@/test/api/testData';

import { expect, test } from './fixtures';

const requestCode = async (data: TestData) => {
  const email = createUniqueEmail();
  await data.anonymous.request('POST /auth/code', { body: { email } });
  return { email, code: await data.getSignInCode(email) };
};

const verifyCode = (data: TestData, email: string, code: string) =>
  data.anonymous.request('POST /auth/verify', { body: { email, code } });

const getWrongCode = (code: string) => (code === '000000' ? '111111' : '000000');

test('a first sign-in has no display name', async ({ data }) => {
  const email = createUniqueEmail();

  const user = await data.signIn(email);

  expect(user).toMatchObject({ email, displayName: null, remindersOn: true, roles: [] });
});

test('an address matches its account in any case', async ({ data }) => {
  const { email, code } = await requestCode(data);

  const { user } = await verifyCode(data, email.toUpperCase(), code);

  expect(user.email).toBe(email);
});

test('a malformed address is refused', async ({ data }) => {
  const request = data.anonymous.request('POST /auth/code', { body: { email: 'maryam' } });

  await expect(request).rejects.toMatchObject({ status: 422, fields: { email: 'invalid' } });
});

test('a wrong code is refused', async ({ data }) => {
  const { email, code } = await requestCode(data);

  await expect(verifyCode(data, email, getWrongCode(code))).rejects.toMatchObject({
    status: 401,
    code: 'INVALID_SIGN_IN_CODE',
  });
});

test('a code expires after 10 minutes', async ({ data, server }) => {
  const { email, code } = await requestCode(data);
  await server.setTime(toInstant('12:11'));

  await expect(verifyCode(data, email, code)).rejects.toMatchObject({
    code: 'INVALID_SIGN_IN_CODE',
  });
});

test('five failures lock the address for 15 minutes', async ({ data }) => {
  const { email, code } = await requestCode(data);
  for (let attempt = 0; attempt < 5; attempt += 1) {
    await expect(verifyCode(data, email, getWrongCode(code))).rejects.toThrow();
  }

  await expect(verifyCode(data, email, code)).rejects.toMatchObject({
    status: 429,
    code: 'EMAIL_LOCKED',
    retryAfterSeconds: 900,
  });
});

test('sign-out revokes the token', async ({ data }) => {
  const user = await data.createUser();

  await user.request('POST /auth/sign-out');

  await expect(user.request('GET /me')).rejects.toMatchObject({
    status: 401,
    code: 'UNAUTHENTICATED',
  });
});

test('account deletion frees the reserved spots', async ({ data }) => {
  const user = await data.createUser();
  const session = await data.createSession({ capacity: 10 });
  await data.reserve(user, session, 3);

  await user.request('DELETE /me');

  expect(await data.getSpotsLeft(session)).toBe(10);
});
