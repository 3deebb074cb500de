import { AxiosError, type AxiosResponse } from 'axios';

import { isUnanswered, toApiError } from '../errors';

const createAxiosError = (code: string, data?: unknown) =>
  new AxiosError<never>(
    'Request to https://api.example.com/mosques?lat=52.47 failed',
    code,
    undefined,
    undefined,
    data === undefined ? undefined : ({ data } as AxiosResponse<never>),
  );

test("an error response keeps the server's code and body", () => {
  const body = { code: 'FULL', message: 'Only 1 spot is left.', spotsLeft: 1 };

  const error = toApiError(createAxiosError(AxiosError.ERR_BAD_REQUEST, body));

  expect(error).toMatchObject({ code: 'FULL', body });
  expect(isUnanswered(error)).toBe(false);
});

test.each([
  ['a timeout', 'TIMEOUT', createAxiosError(AxiosError.ECONNABORTED)],
  ['a network failure', 'NETWORK', createAxiosError(AxiosError.ERR_NETWORK)],
  ["a proxy's error page", 'NETWORK', createAxiosError(AxiosError.ERR_BAD_RESPONSE, '<html>')],
])('%s is an unanswered request with code %s', (_failure, code, axiosError) => {
  const error = toApiError(axiosError);

  expect(error.code).toBe(code);
  expect(isUnanswered(error)).toBe(true);
});

test("the message omits the request's URL", () => {
  expect(toApiError(createAxiosError(AxiosError.ERR_NETWORK)).message).not.toContain('52.47');
});
