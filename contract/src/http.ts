// The shape of a REST route. The server, the app and the OpenAPI document all read these.
import * as z from 'zod';

/** `account` is anyone signed in, verified or not; `member` is verified; `admin` runs the school. */
export type Access = 'public' | 'account' | 'member' | 'admin';

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Under `/api`, with `:name` for each of `params`. */
  path: string;
  summary: string;
  /** `member` unless the route says otherwise. */
  access?: Access;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Set when the body is one multipart file, in the field `file`. */
  file?: { maxBytes: number };
  reply: z.ZodType;
}

export const route = <const R extends Route>(definition: R): R => definition;

type Part = 'params' | 'query' | 'body';
type PartsOf<R extends Route> = Extract<keyof R, Part>;

/** What a caller passes. */
export type RouteInput<R extends Route> = { [P in PartsOf<R>]: z.input<R[P]> };
/** What a handler receives, once validated. */
export type RouteRequest<R extends Route> = { [P in PartsOf<R>]: z.output<R[P]> };
export type RouteReply<R extends Route> = z.output<R['reply']>;

export const routePath = ({ path }: Route, params: Record<string, string> = {}): string =>
  path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));

/** The body of every 4xx and 5xx reply. `fields` maps a form field to its own message. */
export const errorReply = z.object({
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  retryAfterMs: z.number().optional(),
});
export type ErrorReply = z.infer<typeof errorReply>;

export const done = z.object({});

export const PAGE_SIZE = 30;
// A cursor can hold a long name in any script, which normalising may lengthen further.
export const pageQuery = z.object({ cursor: z.string().max(5000).optional() });
export const pageOf = <Item extends z.ZodType>(
  item: Item
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });
export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
