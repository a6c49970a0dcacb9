/** `cache` can be fetched again. `kept` is what a person wrote and has not sent: it outlives a 401. */
type StorageArea = 'cache' | 'kept';

export const storagePrefix = (accountId: string, area: StorageArea): string =>
  `campus:${accountId}:${area}:`;
