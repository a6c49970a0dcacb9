import { isPassingFault } from '@campus/contract/socket';
import { ApiError } from '@/lib/api-error';
import { backoffMs } from '@/lib/backoff';

/** A refusal that no retry will change. After a 401, the request waits for the next sign-in. */
export const isFinal = (error: unknown): error is ApiError =>
  error instanceof ApiError &&
  !error.isPassing &&
  !isPassingFault(error.status) &&
  error.status !== 401;

/** The server is up and failed on this request, which says nothing about the next one. */
export const isServerFault = (error: unknown): boolean =>
  error instanceof ApiError && !error.isPassing && isPassingFault(error.status);

/** The backoff after this many failures, or longer if the server asked for that. */
export const retryDelay = (failures: number, error: unknown): number =>
  Math.max(backoffMs(failures), (error instanceof ApiError && error.retryAfterMs) || 0);
