import { expect, test } from 'vitest';
import { applyFormat, markupToHtml } from '../post-markup';

test.each([
  ['a < b & <i>', '<p>a &#60; b &#38; &#60;i&#62;</p>'],
  ['one\ntwo\n\nthree', '<p>one<br>two</p><p>three</p>'],
  [
    'Bring:\n- **tea**\n- _cups_',
    '<p>Bring:</p><ul><li><strong>tea</strong></li><li><em>cups</em></li></ul>',
  ],
  ['请_准时_到', '<p>请<em>准时</em>到</p>'],
  ['my_file_name and 2 * 3 * 4', '<p>my_file_name and 2 * 3 * 4</p>'],
  [
    'https://a.example/_x_/y.',
    '<p><a href="https://a.example/_x_/y">https://a.example/_x_/y</a>.</p>',
  ],
  [
    '见https://a.example/x，共3',
    '<p>见<a href="https://a.example/x">https://a.example/x</a>，共3</p>',
  ],
  ['[tap](javascript:x())', '<p>[tap](javascript:x())</p>'],
  ['[a](https://a.example/"x)', '<p><a href="https://a.example/&#34;x">a</a></p>'],
])('%j becomes its HTML', (markup, html) => {
  expect(markupToHtml(markup)).toBe(html);
});

const formatted = (text, start, end, format) =>
  markupToHtml(applyFormat(text, { start, end }, format).text);

test('a format covers a selection of several lines, and keeps their list marks', () => {
  expect(formatted('one\ntwo', 0, 7, 'bold')).toBe(
    '<p><strong>one</strong><br><strong>two</strong></p>'
  );
  expect(formatted('- a\n- b', 0, 7, 'italic')).toBe(
    '<ul><li><em>a</em></li><li><em>b</em></li></ul>'
  );
});

test('a space at either end of the selection stays outside the marks', () => {
  expect(formatted('come early now', 4, 11, 'italic')).toBe('<p>come <em>early</em> now</p>');
});
