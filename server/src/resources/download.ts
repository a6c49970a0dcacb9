// Fetches a feed, bounded in time and size, and from public addresses only unless allowed.
import { MAX_FEED_BYTES } from '@campus/contract/resources';
import axios, { type AxiosError } from 'axios';
import { RequestFilteringHttpAgent, RequestFilteringHttpsAgent } from 'request-filtering-agent';
import { invalid } from '../http/refusal';
import type { Settings } from '../settings';
import type { FeedFile } from './feed-file';

const TIME_LIMIT_SECONDS = 10;

function describe({ response, message, code }: AxiosError): string {
  if (response && response.status >= 300) return `The feed's server answered ${response.status}.`;
  if (code === 'ERR_CANCELED')
    return `The feed did not arrive within ${TIME_LIMIT_SECONDS} seconds.`;
  if (message.includes('maxContentLength'))
    return `A feed can be at most ${MAX_FEED_BYTES / 2 ** 20} MB.`;
  if (message.includes('is not allowed')) {
    return "That is a private address. The server's operator can allow those with FEEDS_ALLOW_PRIVATE.";
  }
  return `The feed could not be reached (${code ?? message}).`;
}

export async function downloadFeed(
  { FEEDS_ALLOW_PRIVATE }: Settings,
  url: string
): Promise<FeedFile> {
  const filter = { allowPrivateIPAddress: FEEDS_ALLOW_PRIVATE };
  try {
    const { data, headers, request } = await axios.get<Buffer>(url, {
      responseType: 'arraybuffer',
      maxContentLength: MAX_FEED_BYTES,
      maxRedirects: 5,
      signal: AbortSignal.timeout(TIME_LIMIT_SECONDS * 1000),
      // Through a proxy, the filter would see the proxy's address and not the feed's.
      proxy: false,
      httpAgent: new RequestFilteringHttpAgent(filter),
      httpsAgent: new RequestFilteringHttpsAgent(filter),
    });
    const charset = String(headers['content-type']).match(/charset="?([\w-]+)/i)?.[1];
    return { bytes: data, url: request.res.responseUrl ?? url, charset };
  } catch (error) {
    throw invalid(describe(error as AxiosError), 'url');
  }
}
