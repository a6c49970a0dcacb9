// JSON values in the device's storage.
import AsyncStorage from '@react-native-async-storage/async-storage';

export async function readStored<Value>(key: string): Promise<Value | null> {
  return JSON.parse((await AsyncStorage.getItem(key)) ?? 'null');
}

export const store = (key: string, value: unknown): Promise<void> =>
  AsyncStorage.setItem(key, JSON.stringify(value));

export const removeStored = (key: string): Promise<void> => AsyncStorage.removeItem(key);

const keysUnder = async (prefix: string): Promise<string[]> =>
  (await AsyncStorage.getAllKeys()).filter(key => key.startsWith(prefix));

export async function readAllUnder<Value>(prefix: string): Promise<Value[]> {
  const values = await Promise.all((await keysUnder(prefix)).map(readStored<Value>));
  return values.filter(value => value !== null);
}

export async function removeAllUnder(prefix: string): Promise<void> {
  const keys = await keysUnder(prefix);
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
