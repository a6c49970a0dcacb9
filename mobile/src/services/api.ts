// The app's one HTTP client.
import { create, isAxiosError } from 'axios';
import { SERVER_URL } from '@/lib/server-url';
import { createCall } from './create-call';

export const http = create({ baseURL: `${SERVER_URL}/api` });
export const call = createCall(http);

export const bearer = (token: string): string => `Bearer ${token}`;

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
