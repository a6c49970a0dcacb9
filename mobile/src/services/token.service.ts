import * as SecureStore from 'expo-secure-store';

const KEY = 'campus.token';
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readToken = (): Promise<string | null> => SecureStore.getItemAsync(KEY, options);

export const saveToken = (token: string | null): Promise<void> =>
  token ? SecureStore.setItemAsync(KEY, token, options) : SecureStore.deleteItemAsync(KEY, options);

/** Only a browser has other tabs that can change the token. */
export function onTokenChangedElsewhere(_listener: () => void): void {}
