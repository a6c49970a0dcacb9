import type { Message } from '@campus/contract/messages';

const PREVIEW_LENGTH = 200;
export const PHOTO = 'Photo';

export const oneLine = (text: string): string =>
  text.slice(0, PREVIEW_LENGTH).replace(/\s+/g, ' ').trim();

/** A message in one line, for a row, the shelf, the pin bar or an alert. */
export const summaryOf = ({ body, deletedAt }: Pick<Message, 'body' | 'deletedAt'>): string =>
  deletedAt === undefined ? oneLine(body) || PHOTO : 'message deleted';
