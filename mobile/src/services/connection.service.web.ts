// In Chromium, NetInfo listens for changes of link speed and can miss going offline.
export function watchOnline(listener: (online: boolean) => void): void {
  const report = (): void => listener(navigator.onLine);
  window.addEventListener('online', report);
  window.addEventListener('offline', report);
  report();
}
