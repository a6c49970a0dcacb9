// Parses a feed's bytes, on a thread of its own because 5 MB of XML would stall chat.
// It is plain JavaScript so that Node runs it the same from source and from the built package.
import { parentPort, workerData } from 'node:worker_threads';
import { decodeBuffer } from 'encoding-sniffer';
import { parseFeed } from 'feedsmith';

const MAX_ENTRIES = 500;

/** @type {import('./feed-file').FeedFile} */
const { bytes, charset } = workerData;

try {
  const text = decodeBuffer(Buffer.from(bytes), {
    transportLayerEncodingLabel: charset,
    defaultEncoding: 'utf-8',
  });
  parentPort.postMessage(parseFeed(text, { maxItems: MAX_ENTRIES }));
} catch {
  parentPort.postMessage({
    status: 422,
    message: 'That address does not give an RSS or Atom feed.',
  });
}
