import type { Schemas } from '../api/routes';

export type ErrorDetails = Omit<Schemas['ErrorBody'], 'code' | 'message'>;

const CONFLICT_STATUS = 409;
const STATUS_BY_CODE: Partial<Record<Schemas['ErrorCode'], number>> = {
  INVALID_SIGN_IN_CODE: 401,
  UNAUTHENTICATED: 401,
  FORBIDDEN: 403,
  NOT_FOUND: 404,
  PAYLOAD_TOO_LARGE: 413,
  VALIDATION_FAILED: 422,
  EMAIL_LOCKED: 429,
  RATE_LIMITED: 429,
  INTERNAL_ERROR: 500,
  SERVICE_UNAVAILABLE: 503,
};

/** Thrown by a route handler to send an error response. */
export class ApiFailure extends Error {
  readonly status: number;
  readonly body: Schemas['ErrorBody'];

  constructor(code: Schemas['ErrorCode'], details: ErrorDetails = {}) {
    super(`The request failed with ${code}`);
    this.status = STATUS_BY_CODE[code] ?? CONFLICT_STATUS;
    this.body = { code, message: this.message, ...details };
  }
}
