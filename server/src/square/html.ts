import { POST_TAGS } from '@campus/contract/square';
import { unescape } from 'es-toolkit';
import sanitize from 'sanitize-html';

const LINK = /^(https?:\/\/|mailto:)/i;

export const sanitizeBody = (html: string): string =>
  sanitize(html, {
    allowedTags: [...POST_TAGS],
    allowedAttributes: { a: ['href'] },
    transformTags: {
      b: 'strong',
      i: 'em',
      a: (_tag, { href = '' }) => ({ tagName: LINK.test(href) ? 'a' : 'span', attribs: { href } }),
    },
  });

/** The words of some HTML on one line, cut at `maxLength` characters. */
export function plainText(html: string, maxLength: number): string {
  const spaced = html.replace(/<(br|\/?(p|li|div))\b/gi, ' $&');
  const text = unescape(sanitize(spaced, { allowedTags: [] }))
    .replace(/[\s\0]+/g, ' ')
    .trim();
  const characters = [...text];
  return characters.length > maxLength ? `${characters.slice(0, maxLength - 1).join('')}…` : text;
}
