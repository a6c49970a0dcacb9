const KEY = 'campus.token';

export const readToken = async (): Promise<string | null> => localStorage.getItem(KEY);

export const saveToken = async (token: string | null): Promise<void> =>
  token ? localStorage.setItem(KEY, token) : localStorage.removeItem(KEY);

export function onTokenChangedElsewhere(listener: () => void): void {
  window.addEventListener('storage', event => event.key === KEY && listener());
}
