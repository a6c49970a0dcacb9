// Reads the bytes of an RSS or Atom feed into links.
import { webAddress } from '@campus/contract/fields';
import { MAX_RESOURCE_TITLE } from '@campus/contract/resources';
import { escape } from 'es-toolkit';
import type { parseFeed } from 'feedsmith';
import { invalid, Refusal } from '../http/refusal';
import { runWorker, workerBeside } from '../jobs/worker';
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

type RawEntry = Partial<Record<'title' | 'titleType' | 'summary' | 'link' | 'date', string>> & {
  /** Each `xml:base` around the link, outermost first. */
  bases?: (string | undefined)[];
};

type ParsedFeed = ReturnType<typeof parseFeed<string>>;

const WORKER = workerBeside(import.meta.url, 'feed-worker');
const TOO_MUCH = 'That feed holds too much to read.';
const link = webAddress('The link');

function rawEntries({ format, feed }: ParsedFeed): RawEntry[] | undefined {
  switch (format) {
    case 'rss':
      return feed.items?.map(({ title, description, link, guid, pubDate, dc, xml }) => ({
        title,
        bases: [feed.xml?.base, xml?.base],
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
      return feed.entries?.map(({ title, summary, links, published, updated, xml }) => ({
        title: title?.value,
        titleType: title?.type,
        bases: [feed.xml?.base, xml?.base],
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

// RSS does not say whether a title is HTML, and "Using List<String>" is not.
const MARKUP = /<\/[a-z]|<(?:br|img|p)\b|&#?\w+;/i;

function titleOf({ title, titleType, summary = '' }: RawEntry): string {
  const text = (title ?? summary).slice(0, 5000);
  const isHtml = titleType ? titleType.includes('html') : MARKUP.test(text);
  return plainText(isHtml ? text : escape(text), MAX_RESOURCE_TITLE);
}

function urlOf({ link: target, bases = [] }: RawEntry, feedUrl: string): string | undefined {
  const resolve = (base: string, next = ''): string => URL.parse(next, base)?.href ?? '';
  return target && link.safeParse([...bases, target].reduce(resolve, feedUrl)).data;
}

/** A date such as 01/02/2026 has two readings, so it counts as none. */
function timeOf({ date = '' }: RawEntry): number | undefined {
  const time = /^\d{4}\D|[a-z]{3}.*\d{2}/i.test(date) ? Date.parse(date) : NaN;
  return time > 0 ? time : undefined;
}

/** Entries that lead to no web page are left out. */
export async function readFeedFile(file: FeedFile): Promise<FeedEntry[]> {
  const parsed = await runWorker<ParsedFeed>(WORKER, file, TOO_MUCH).catch((error: unknown) => {
    throw error instanceof Refusal ? invalid(error.message, 'url') : error;
  });
  const entries = rawEntries(parsed) ?? [];
  const linked = entries.flatMap(entry => {
    const url = urlOf(entry, file.url);
    return url ? { url, title: titleOf(entry) || url, publishedAt: timeOf(entry) } : [];
  });
  if (entries.length && !linked.length) {
    throw invalid('No entry in that feed links to a web page.', 'url');
  }
  return linked;
}
