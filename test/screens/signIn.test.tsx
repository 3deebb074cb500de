import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  data,
  expireRequestTimeout,
  fillField,
  findButton,
  openApp,
  pressButton,
  server,
  setConnected,
} from '../testApp';

const EMAIL = 'maryam@example.com';

const submitEmail = async (email = EMAIL) => {
  await fillField('E-mail address', email);
  await pressButton('Send my code');
};

const openCodeStep = async () => {
  await openApp();
  await submitEmail();
  return data.getSignInCode(EMAIL);
};

const enterCode = (code: string) => fillField('6-digit code', code);

const getWrongCode = (code: string, offset = 1) =>
  String((Number(code) + offset) % 1_000_000).padStart(6, '0');

const findMosquesScreen = () => screen.findByRole('heading', { name: 'Mosques' });

describe('e-mail step', () => {
  test('a signed-out user is sent here from any link', async () => {
    await openApp('/reservations');

    expect(await findButton('Send my code')).toBeEnabled();
  });

  test('a valid address leads to the code step', async () => {
    await openApp();

    await submitEmail(` ${EMAIL} `);

    expect(await screen.findByText(`We sent a code to ${EMAIL}`)).toBeOnTheScreen();
  });

  test('a malformed address is refused without a request', async () => {
    await openApp();

    await submitEmail('maryam@');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Enter an e-mail address/);
    expect(server.getRequests('POST /auth/code')).toEqual([]);
  });

  test('an address that the server refuses is marked and kept', async () => {
    server.fail('POST /auth/code', 'VALIDATION_FAILED', { fields: { email: 'invalid' } });
    await openApp();

    await submitEmail();

    expect(await screen.findByRole('alert')).toHaveTextContent(/Enter an e-mail address/);
    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(EMAIL);
  });

  test('a second press during the request sends nothing', async () => {
    server.stall('POST /auth/code');
    await openApp();
    await submitEmail();

    await pressButton('Send my code');

    expect(await findButton('Send my code')).toBeBusy();
    expect(server.getRequests('POST /auth/code')).toHaveLength(1);
  });

  test('a request times out after 10 seconds and offers a retry', async () => {
    server.stall('POST /auth/code');
    await openApp();
    await submitEmail();

    await expireRequestTimeout();

    expect(await screen.findByText(/took too long to answer/)).toBeOnTheScreen();
    expect(await findButton('Try again')).toBeEnabled();
  });

  test('an unreachable server shows "Needs a connection"', async () => {
    await openApp();
    await setConnected(false);

    await submitEmail();

    expect(await screen.findByText(/Needs a connection/)).toBeOnTheScreen();
  });

  test('a rate limit says how long to wait', async () => {
    server.fail('POST /auth/code', 'RATE_LIMITED', { retryAfterSeconds: 61 });
    await openApp();

    await submitEmail();

    expect(await screen.findByText(/Try again in 2 minutes/)).toBeOnTheScreen();
  });
});

describe('code step', () => {
  beforeEach(() => data.createUser({ email: EMAIL }));

  test.each([
    ['typed', (code: string) => code],
    ['pasted with spaces', (code: string) => ` ${code.slice(0, 3)} ${code.slice(3)} `],
    ['in Arabic-Indic digits', (code: string) => code.replace(/\d/g, (d) => '٠١٢٣٤٥٦٧٨٩'[+d]!)],
  ])('a code that is %s leads a returning user to Mosques', async (_form, formatCode) => {
    const code = await openCodeStep();

    await enterCode(formatCode(code));

    expect(await findMosquesScreen()).toBeOnTheScreen();
  });

  test('an address in another case reaches the same account', async () => {
    await openApp();
    await submitEmail('Maryam@Example.com');

    await enterCode(await data.getSignInCode(EMAIL));

    expect(await findMosquesScreen()).toBeOnTheScreen();
  });

  test('the user is still signed in after a restart', async () => {
    await enterCode(await openCodeStep());
    await findMosquesScreen();

    await openApp();

    expect(await findMosquesScreen()).toBeOnTheScreen();
  });

  test('a wrong code is reported', async () => {
    const code = await openCodeStep();

    await enterCode(getWrongCode(code));

    expect(await screen.findByRole('alert')).toHaveTextContent(/wrong or has expired/);
  });

  test('after five wrong codes the right one is refused for 15 minutes', async () => {
    const code = await openCodeStep();
    for (const offset of [1, 2, 3, 4, 5]) await enterCode(getWrongCode(code, offset));

    await enterCode(code);

    expect(await screen.findByText(/Too many wrong codes.*15 minutes/)).toBeOnTheScreen();
  });

  test('a retry after a timeout sends the same code', async () => {
    const code = await openCodeStep();
    const restoreRoute = server.override('POST /auth/verify', () => new Promise(() => {}));
    await enterCode(code);
    await expireRequestTimeout();
    restoreRoute();

    await pressButton('Try again');

    expect(await findMosquesScreen()).toBeOnTheScreen();
  });

  test('a new code cannot be requested at once', async () => {
    await openCodeStep();

    expect(await findButton(/Send a new code in \d+ s/)).toBeDisabled();
  });

  test('a new code can be requested after 30 seconds', async () => {
    await openCodeStep();
    await advanceTime(31_000);

    await pressButton('Send a new code');

    expect(await screen.findByText('A new code is on its way')).toBeOnTheScreen();
    expect(server.getRequests('POST /auth/code')).toHaveLength(2);
  });

  test('"Use another address" returns with the address kept', async () => {
    await openCodeStep();

    await pressButton('Use another address');

    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(EMAIL);
  });
});

describe('display name step', () => {
  test('a first sign-in asks for a display name', async () => {
    await enterCode(await openCodeStep());

    expect(await screen.findByLabelText('Display name')).toBeOnTheScreen();
  });

  test('the name is saved and leads to Mosques', async () => {
    const user = await data.signIn(EMAIL);
    await openApp('/', user);
    await fillField('Display name', 'Maryam');

    await pressButton('Continue');

    expect(await findMosquesScreen()).toBeOnTheScreen();
    expect(await user.request('GET /me')).toMatchObject({ displayName: 'Maryam' });
  });

  test('a blank name is refused', async () => {
    await openApp('/', await data.signIn(EMAIL));
    await fillField('Display name', '  ');

    await pressButton('Continue');

    expect(await screen.findByRole('alert')).toHaveTextContent('Fill this in.');
  });
});

test('a revoked token returns the user to sign-in', async () => {
  const user = await data.createUser();
  await user.request('POST /auth/sign-out');

  await openApp('/', user);

  expect(await findButton('Send my code')).toBeOnTheScreen();
});
