import type {ErrorResponse} from './generated/schema';

/** The registry refused a request or failed on it. `message` is user text. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly fields: Record<string, string[]>;

  constructor(status: number, {error}: ErrorResponse) {
    super(error.message);
    this.status = status;
    this.code = error.code;
    this.fields = error.fields ?? {};
  }
}

/** No reply came from the registry, so the request may or may not have run. */
export class ConnectionError extends Error {
  readonly reason: 'timeout' | 'unreachable';

  constructor(reason: 'timeout' | 'unreachable') {
    super(`The registry did not reply: reason=${reason}`);
    this.reason = reason;
  }
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}
