// The app's one HTTP client.
import { accountRoutes } from '@campus/contract/accounts';
import { create, isAxiosError } from 'axios';
import type { ApiError } from '@/lib/api-error';
import { SERVER_URL } from '@/lib/server-url';
import { createCall, send } from './create-call';

export const http = create({ baseURL: `${SERVER_URL}/api` });
export const call = createCall(http);

export const bearer = (token: string): string => `Bearer ${token}`;

/** Ends a token on the server, whoever is signed in now. False if it is worth trying again. */
export const revoke = (token: string): Promise<boolean> =>
  send(
    create({ ...http.defaults, headers: { Authorization: bearer(token) } }),
    accountRoutes.signOut
  ).then(
    () => true,
    (error: ApiError) => !error.isPassing
  );

/** Signs every request with the current token, and reports a token that the server refuses. */
export function authorise(
  currentToken: () => string | null,
  onRefused: (token: string) => void
): void {
  http.interceptors.request.use(
    config => {
      const token = currentToken();
      if (token) config.headers.Authorization = bearer(token);
      return config;
    },
    null,
    { synchronous: true }
  );
  http.interceptors.response.use(null, (error: unknown) => {
    const token = currentToken();
    const refused = isAxiosError(error) && error.response?.status === 401;
    if (token && refused && error.config?.headers.Authorization === bearer(token)) onRefused(token);
    throw error;
  });
}
