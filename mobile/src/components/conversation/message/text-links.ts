import { find } from 'linkifyjs';

interface TextPart {
  text: string;
  /** Present if this part is a web link. */
  href?: string;
}

// In a course chat, `main.py` and `notes.md` are files, although both end as a domain can.
const WRITTEN_AS_LINK = /^(https?:\/\/|www\.)/i;
const ANY_LINK = /https?:\/\/|www\./i;
// Chinese and Japanese put no space between a link and the punctuation after it.
const WIDE_PUNCTUATION = /[，。、；：！？（）【】「」《》]/g;

export function partsOf(text: string): TextPart[] {
  if (!ANY_LINK.test(text)) return [{ text }];
  const parts: TextPart[] = [];
  let from = 0;
  const found = find(text.replace(WIDE_PUNCTUATION, ' '), 'url', { defaultProtocol: 'https' });
  for (const { value, href, start, end } of found) {
    if (!WRITTEN_AS_LINK.test(value)) continue;
    parts.push({ text: text.slice(from, start) }, { text: value, href });
    from = end;
  }
  return [...parts, { text: text.slice(from) }].filter(part => part.text !== '');
}
