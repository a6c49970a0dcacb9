// A phone's bundle holds every screen, so it has nothing to fetch.
export function prefetchScreens(): void {}

export const recoverFromCrash = (retry: () => unknown): unknown => retry();
