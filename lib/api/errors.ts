import { AxiosError } from 'axios';

import type { ErrorBody, ErrorCode } from '@/lib/api/schema';

/** The server's codes, and the two failures in which no response arrives. */
export type ApiErrorCode = ErrorCode | 'TIMEOUT' | 'NETWORK';

/** Holds no URL, header or request body, so it is safe in a crash report. */
export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    readonly body?: ErrorBody,
  ) {
    super(`API request failed with code ${code}`);
    this.name = 'ApiError';
  }
}

const TIMEOUT_CODES: unknown[] = [AxiosError.ECONNABORTED, AxiosError.ETIMEDOUT];

export const toApiError = (error: AxiosError<ErrorBody | undefined>): ApiError => {
  const body = error.response?.data;
  if (body?.code) {
    return new ApiError(body.code, body);
  }
  // A response without Saff's error body comes from a proxy that could not reach the server.
  return new ApiError(TIMEOUT_CODES.includes(error.code) ? 'TIMEOUT' : 'NETWORK');
};

export const getErrorCode = (error: unknown): ApiErrorCode | undefined =>
  error instanceof ApiError ? error.code : undefined;

export const getErrorBody = (error: unknown): ErrorBody | undefined =>
  error instanceof ApiError ? error.body : undefined;

/** True when the server sent no answer. */
export const isUnanswered = (error: unknown): boolean =>
  error instanceof ApiError && error.body === undefined;

/** True when a write may have been saved: a 503 can also follow a commit whose reply was lost. */
export const mayHaveBeenSaved = (error: unknown): boolean =>
  isUnanswered(error) || getErrorCode(error) === 'SERVICE_UNAVAILABLE';
