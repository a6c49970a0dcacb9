const digits = new Intl.NumberFormat('en');

/** "1 member", "2,000 members". */
export const plural = (count: number, one: string, many: string = `${one}s`): string =>
  `${digits.format(count)} ${count === 1 ? one : many}`;
