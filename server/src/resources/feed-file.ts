// Reads the bytes of an RSS or Atom feed into links.
import { webAddress } from '@campus/contract/fields';
import { MAX_RESOURCE_TITLE } from '@campus/contract/resources';
import { decodeBuffer } from 'encoding-sniffer';
import { parseFeed } from 'feedsmith';
import { invalid } from '../http/refusal';
import { plainText } from '../square/html';

export interface FeedFile {
  bytes: Buffer;
  /** Where it came from, for relative links. */
  url: string;
  /** From the Content-Type header. */
  charset?: string;
}

export interface FeedEntry {
  title: string;
  url: string;
  publishedAt: number | undefined;
}

type RawEntry = Partial<Record<'title' | 'summary' | 'link' | 'date', string>>;

const MAX_ENTRIES = 500;
const link = webAddress('The link');

function rawEntries(text: string): RawEntry[] | undefined {
  const { format, feed } = parseFeed(text);
  switch (format) {
    case 'rss':
      return feed.items?.map(({ title, description, link, guid, pubDate, dc }) => ({
        title,
        summary: description,
        link:
          link ??
          (guid?.isPermaLink !== false && guid?.value?.startsWith('http') ? guid.value : undefined),
        date: pubDate ?? dc?.dates?.[0],
      }));
    case 'rdf':
      return feed.items?.map(({ title, description, link, dc }) => ({
        title,
        summary: description,
        link,
        date: dc?.dates?.[0],
      }));
    case 'atom':
      return feed.entries?.map(({ title, summary, links, published, updated }) => ({
        title: title?.value,
        summary: summary?.value,
        link: links?.find(({ rel = 'alternate' }) => rel === 'alternate')?.href,
        date: published ?? updated,
      }));
    case 'json':
      return feed.items?.map(({ title, summary, url, date_published }) => ({
        title,
        summary,
        link: url,
        date: date_published,
      }));
  }
}

/** Entries that lead to no web page are left out. */
export function readFeedFile({ bytes, url: base, charset }: FeedFile): FeedEntry[] {
  let entries: RawEntry[];
  try {
    const text = decodeBuffer(bytes, {
      transportLayerEncodingLabel: charset,
      defaultEncoding: 'utf-8',
    });
    entries = rawEntries(text) ?? [];
  } catch {
    throw invalid('That address does not give an RSS or Atom feed.', 'url');
  }
  return entries.slice(0, MAX_ENTRIES).flatMap(entry => {
    const { data: url } = link.safeParse(entry.link && URL.parse(entry.link, base)?.href);
    if (!url) return [];
    const title = plainText(
      (entry.title ?? entry.summary ?? '').slice(0, 5000),
      MAX_RESOURCE_TITLE
    );
    return { url, title: title || url, publishedAt: Date.parse(entry.date ?? '') || undefined };
  });
}
