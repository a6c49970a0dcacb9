// The composer's marks (**bold**, _italic_, "- " lists, [links](https://…)), and the HTML for them.
export type Format = 'bold' | 'italic' | 'list' | 'link';

export interface Selection {
  start: number;
  end: number;
}

const LIST_MARK = /^- /;
const INLINE =
  /\[([^\]]+)\]\((https?:\/\/(?:[^\s()]|\([^\s()]*\))+)\)|(https?:\/\/[^\s<>*，。；！？、（）]*[\w/=#])|\*\*(.+?)\*\*|(?<!\w)_(\S(?:.*?\S)?)_(?!\w)|[&<>"]/g;

const escaped = (text: string): string =>
  text.replace(/[&<>"]/g, sign => `&#${sign.charCodeAt(0)};`);

const inlineHtml = (line: string): string =>
  line.replace(
    INLINE,
    (found, label?: string, target?: string, bare?: string, bold?: string, italic?: string) => {
      if (label && target) return `<a href="${escaped(target)}">${escaped(label)}</a>`;
      if (bare) return `<a href="${escaped(bare)}">${escaped(bare)}</a>`;
      if (bold) return `<strong>${inlineHtml(bold)}</strong>`;
      return italic ? `<em>${inlineHtml(italic)}</em>` : escaped(found);
    }
  );

export function markupToHtml(markup: string): string {
  const blocks = markup
    .replace(/^- .*(\n- .*)*/gm, '\n\n$&\n\n')
    .split(/\n\s*\n/)
    .map(block => block.trim())
    .filter(Boolean);
  return blocks
    .map(block => {
      const lines = block.split('\n');
      return LIST_MARK.test(block)
        ? `<ul>${lines.map(line => `<li>${inlineHtml(line.replace(LIST_MARK, ''))}</li>`).join('')}</ul>`
        : `<p>${lines.map(inlineHtml).join('<br>')}</p>`;
    })
    .join('');
}

const MARKS = {
  bold: ['**', 'bold text', '**'],
  italic: ['_', 'italic text', '_'],
  link: ['[', 'link text', '](https://)'],
} as const;

/** Marks the selection, and selects what the writer will most likely type over next. */
export function applyFormat(
  text: string,
  { start, end }: Selection,
  format: Format
): { text: string; selection: Selection } {
  if (format === 'list') {
    const from = text.slice(0, start).lastIndexOf('\n') + 1;
    const listed = text.slice(from, end).replace(/^(- )?/gm, '- ');
    const caret = from + listed.length;
    return {
      text: text.slice(0, from) + listed + text.slice(end),
      selection: { start: caret, end: caret },
    };
  }
  const [open, sample, close] = MARKS[format];
  // Marks hug the words: a selection often takes in a space, or a list's own mark.
  const lead = /^\s*(- )?/.exec(text.slice(start, end))?.[0].length ?? 0;
  const chosen = text.slice(start + lead, end).trimEnd();
  const before = text.slice(0, start + lead) + open;
  // A mark ends with its line.
  const inner = chosen.replace(/\s*\n\s*(- )?/g, `${close}$&${open}`) || sample;
  const addressEnd = before.length + inner.length + close.length - 1;
  return {
    text: before + inner + close + text.slice(start + lead + chosen.length),
    selection:
      format === 'link' && chosen
        ? { start: addressEnd - 'https://'.length, end: addressEnd }
        : { start: before.length, end: before.length + inner.length },
  };
}
