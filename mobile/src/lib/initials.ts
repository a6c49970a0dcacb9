/** The first letters of a name's first and last words. */
export function initialsOf(name: string): string {
  const letters = name.match(/\S+/g)?.map(word => [...word][0]) ?? [];
  return (letters.length > 1 ? [letters[0], letters.at(-1)] : letters).join('').toUpperCase();
}
