// Typed requests over the contract's routes. It imports nothing of the phone, so it runs in Node.
import {
  errorReply,
  routePath,
  type Route,
  type RouteInput,
  type RouteReply,
} from '@campus/contract/http';
import { MINUTE, SECOND } from '@campus/contract/time';
import { isAxiosError, type AxiosInstance } from 'axios';
import { ApiError } from '../lib/api-error';

/** A browser's file, or a phone's description of one. */
export type FilePart = Blob | { uri: string; name: string; type: string };

type CallInput<R extends Route> = RouteInput<R> &
  (R extends { file: object } ? { file: FilePart } : unknown);

/** The input may be left out when the route takes none. */
type CallArguments<R extends Route> =
  object extends CallInput<R> ? [input?: CallInput<R>] : [input: CallInput<R>];

export type Call = <R extends Route>(
  route: R,
  ...input: CallArguments<R>
) => Promise<RouteReply<R>>;

export type Endpoint = Pick<Route, 'method' | 'path'>;

export interface RequestParts {
  params?: Record<string, string>;
  query?: unknown;
  body?: unknown;
  file?: FilePart;
}

function formWith(file: FilePart): FormData {
  const form = new FormData();
  form.append('file', file as Blob);
  return form;
}

function toApiError(error: unknown): unknown {
  if (!isAxiosError(error)) return error;
  if (!error.response?.status) return ApiError.network();
  const { status, data } = error.response;
  const message = `The server is not working at the moment (error ${status}). Try again shortly.`;
  return new ApiError(status, errorReply.safeParse(data).data ?? { message });
}

/** Sends one request and returns its reply unchecked. */
export async function send(
  http: AxiosInstance,
  endpoint: Endpoint,
  { params, query, body, file }: RequestParts = {}
): Promise<unknown> {
  try {
    const response = await http.request({
      method: endpoint.method,
      url: routePath(endpoint as Route, params),
      params: query,
      data: file ? formWith(file) : body,
      // Without a body, axios would still name a form as the content type.
      headers: { 'Content-Type': file ? 'multipart/form-data' : !!body && 'application/json' },
      timeout: file ? 3 * MINUTE : 20 * SECOND,
    });
    return response.data;
  } catch (error) {
    throw toApiError(error);
  }
}

export function readReply<R extends Route>(route: R, reply: unknown): RouteReply<R> {
  const parsed = route.reply.safeParse(reply);
  if (parsed.success) return parsed.data as RouteReply<R>;
  // Most often a Wi-Fi sign-in page answering in the server's place, so it counts as passing.
  throw new ApiError(502, {
    message: "The server's reply could not be read. Check your connection, or update the app.",
  });
}

export const createCall =
  (http: AxiosInstance): Call =>
  async (route, ...[input]) =>
    readReply(route, await send(http, route, input as RequestParts));
