// Browsers withhold `crypto.randomUUID` from a plain-http origin, but not random bytes.
export function newId(): string {
  const bytes = crypto.getRandomValues(new Uint8Array(36));
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, (_, at: number) =>
    (bytes[at]! % 16).toString(16)
  );
}
