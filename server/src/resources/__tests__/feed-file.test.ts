import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import { readFeedFile } from '../feed-file';
import { item, rss } from './support';

const read = (content: string | Buffer, charset?: string) =>
  readFeedFile({ bytes: Buffer.from(content), url: 'https://edu.example/news/rss.xml', charset });
const titled = (title, encoding?) => rss([item(title, '/1')], encoding);

test.each([
  ['a UTF-8 mark', '教育厅', Buffer.from(`\ufeff${titled('教育厅')}`)],
  ['UTF-16', '教育厅', iconv.encode(titled('教育厅', 'UTF-16'), 'utf-16')],
  ['GBK that calls itself GB2312', '镕通知', iconv.encode(titled('镕通知', 'gb2312'), 'gbk')],
  ['Windows Latin', 'Café – 5 €', iconv.encode(titled('Café – 5 €', 'ISO-8859-1'), 'win1252')],
])('reads %s', async (_name, title, bytes) => {
  expect(await read(bytes)).toMatchObject([{ title }]);
});

test('takes the encoding from the header when the file names none', async () => {
  const bytes = iconv.encode(titled('通知').replace(/^<\?.*\?>/, ''), 'gbk');
  expect(await read(bytes, 'gbk')).toMatchObject([{ title: '通知' }]);
});

test.each([
  ['<![CDATA[<b>Grants</b> &amp; loans<script>x()</script>]]>', 'Grants & loans'],
  ['&lt;em&gt;Fees&lt;/em&gt; &amp;#8211; 2027', 'Fees – 2027'],
  ['Using List&lt;String&gt; &amp; more', 'Using List<String> & more'],
  ['\n  Two\n  lines ', 'Two lines'],
  ['', 'https://edu.example/1'],
])('reads the title %j as text', async (written, title) => {
  expect(await read(titled(written))).toMatchObject([{ title }]);
});

test.each([
  ['Tue, 05 Jan 2027 10:00:00 +0800', Date.UTC(2027, 0, 5, 2)],
  ['2027-01-05T10:00:00Z', Date.UTC(2027, 0, 5, 10)],
  ['01/02/2027', undefined],
  ['soon', undefined],
  ['', undefined],
])('reads the date %j', async (date, publishedAt) => {
  expect(await read(rss([item('A', '/1', `<pubDate>${date}</pubDate>`)]))).toMatchObject([
    { publishedAt },
  ]);
});

test('resolves relative links, and drops those that are no web page', async () => {
  const links = ['a.html', '//cdn.example/b', 'javascript:x()', 'data:text/html,x', ''];
  expect((await read(rss(links.map(link => item('A', link))))).map(entry => entry.url)).toEqual([
    'https://edu.example/news/a.html',
    'https://cdn.example/b',
  ]);
});

test('reads Atom, with its base address', async () => {
  const atom = `<feed xmlns="http://www.w3.org/2005/Atom" xml:base="https://gov.example/2027/">
    <title>News</title><entry><id>1</id><title type="html">&lt;b&gt;Fees</title>
    <link rel="enclosure" href="a.mp3"/><link href="fees"/>
    <updated>2027-01-05T00:00:00Z</updated></entry></feed>`;
  expect(await read(atom)).toEqual([
    { title: 'Fees', url: 'https://gov.example/2027/fees', publishedAt: Date.UTC(2027, 0, 5) },
  ]);
});

test('says why a file gives nothing', async () => {
  await expect(read('<!doctype html><html><body>News</body></html>')).rejects.toThrow(
    /RSS or Atom/
  );
  await expect(read(rss([item('A', 'javascript:x()')]))).rejects.toThrow(/links to a web page/);
  expect(await read(rss([]))).toEqual([]);
});
