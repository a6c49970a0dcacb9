// On the web each screen is a file of its own, fetched when it is first opened.
import { SECOND } from '@campus/contract/time';
import { ctx as routeFiles } from 'expo-router/_ctx';

const FIRST = /conversation|\(tabs\)/;
const START_AFTER_MS = SECOND;

async function fetchAll(): Promise<void> {
  const files = routeFiles.keys();
  const inOrder = new Set([...files.filter(file => FIRST.test(file)), ...files]);
  try {
    await import('./image-picker.service');
    for (const file of inOrder) await routeFiles(file);
  } catch {
    window.addEventListener('online', fetchAll, { once: true });
  }
}

/** Fetches the other screens once the first is up, so that they open at once, and offline. */
export function prefetchScreens(): void {
  setTimeout(fetchAll, START_AFTER_MS);
}

/** React remembers a screen that failed to load, and an upgrade renames them all: so reload. */
export const recoverFromCrash = (retry: () => unknown): unknown =>
  navigator.onLine ? location.reload() : retry();
