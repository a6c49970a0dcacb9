import type { ErrorReply } from '@campus/contract/http';

const NO_REPLY = 0;
const PASSING_STATUSES = [NO_REPLY, 408, 429, 502, 503, 504];

/** Any failed request. `message` is fit to show. */
export class ApiError extends Error {
  /** 0 when the server could not be reached. */
  readonly status: number;
  readonly fields: Record<string, string>;
  readonly retryAfterMs: number | undefined;

  constructor(status: number, { message, fields = {}, retryAfterMs }: ErrorReply) {
    super(message);
    this.status = status;
    this.fields = fields;
    this.retryAfterMs = retryAfterMs;
  }

  static network(): ApiError {
    return new ApiError(NO_REPLY, {
      message: "Can't reach the server. Check your connection and try again.",
    });
  }

  get isNetwork(): boolean {
    return this.status === NO_REPLY;
  }

  /** The same request may succeed later. */
  get isPassing(): boolean {
    return PASSING_STATUSES.includes(this.status);
  }
}

export const isNotFound = (error: unknown): boolean =>
  error instanceof ApiError && error.status === 404;

export const messageOf = (error: unknown): string =>
  error instanceof Error ? error.message : 'Something went wrong. Try again.';
