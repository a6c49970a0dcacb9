// What `campus roster import` prints.
import type { RosterPreview, Tally } from '@campus/contract/roster';

const EXAMPLES_SHOWN = 5;

// A file's text must not reach the terminal as escape sequences.
export const printable = (text: string): string => text.replace(/(?!\n)\p{Cc}/gu, ' ');

function printTally(label: string, { count, examples }: Tally, shown = EXAMPLES_SHOWN): void {
  console.log(`${label}: ${count.toLocaleString('en')}`);
  for (const example of examples.slice(0, shown)) console.log(`  ${printable(example)}`);
  if (count > shown) console.log(`  and ${(count - shown).toLocaleString('en')} more`);
}

export function printPreview(preview: RosterPreview, wholeRoster = false): void {
  const { ignoredColumns, outsideDomain, newOrgs } = preview;
  if (ignoredColumns.length)
    console.log(`Ignored columns: ${printable(ignoredColumns.join(', '))}`);
  printTally('Added', preview.added);
  printTally('Changed', preview.changed);
  console.log(`Unchanged: ${preview.unchanged.toLocaleString('en')}`);
  printTally(
    `Missing from the file, ${wholeRoster ? 'to be suspended' : 'and kept'}`,
    preview.missing
  );
  if (outsideDomain.count) printTally("Outside the school's mail domain", outsideDomain);
  printTally('New classes', preview.newClasses);
  const examples = newOrgs.map(({ name, kind }) => `${name} (${kind})`);
  printTally('New organisations', { count: examples.length, examples }, examples.length);
}

/** Prints a line at each tenth of the way, which reads well in a terminal and in a log. */
export function progressPrinter(): (done: number, total: number) => void {
  let printed = 0;
  return (done, total) => {
    const percent = Math.floor((done / total) * 10) * 10;
    if (percent > printed) console.log(`Writing: ${(printed = percent)}%`);
  };
}
