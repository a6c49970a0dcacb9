import { pageOf, pageQuery, route } from '@campus/contract/http';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { member, refusal, serve } from '@testing/render';
import * as z from 'zod';
import { invalidate, patchQuery } from '@/store/query.store';
import { beginSession } from '@/store/session.store';
import { useForm } from '../useForm';
import { usePagedQuery } from '../usePagedQuery';

const numbers = route({
  method: 'GET',
  path: '/numbers',
  summary: '',
  query: pageQuery,
  reply: pageOf(z.number()),
});

const serveInTwos = all =>
  serve(numbers, ({ query }) => {
    const from = Number(query.cursor ?? 0);
    return {
      items: all.slice(from, from + 2),
      nextCursor: from + 2 < all.length ? `${from + 2}` : null,
    };
  });

beforeEach(() => beginSession(async () => ({ token: 'token', user: member })));

describe('usePagedQuery', () => {
  async function loaded() {
    serveInTwos([1, 2, 3, 4, 5]);
    const { result } = renderHook(() => usePagedQuery(numbers));
    await waitFor(() => expect(result.current.items).toEqual([1, 2]));
    return result;
  }

  it('reloads every page that it holds', async () => {
    const result = await loaded();
    await act(async () => result.current.loadMore());
    expect(result.current.items).toEqual([1, 2, 3, 4]);
    serveInTwos([0, 1, 2, 3, 4, 5]);
    await act(async () => invalidate(numbers));
    expect(result.current).toMatchObject({ items: [0, 1, 2, 3], hasMore: true });
  });

  it('keeps its items through a fault, but not once they are forbidden', async () => {
    const result = await loaded();
    serve(numbers, refusal(500, 'Broken.'));
    await act(result.current.refresh);
    expect(result.current).toMatchObject({ items: [1, 2], error: { status: 500 } });
    serve(numbers, refusal(403, 'Not yours.'));
    await act(result.current.refresh);
    expect(result.current).toMatchObject({ items: [], loading: false, error: { status: 403 } });
  });

  it('does not let an older reply undo a patch', async () => {
    const result = await loaded();
    await act(async () => {
      invalidate(numbers);
      serveInTwos([9]);
      patchQuery(numbers, page => ({ ...page, items: [9] }));
    });
    expect(result.current.items).toEqual([9]);
  });
});

describe('useForm', () => {
  const open = async () => {
    const hook = renderHook(() =>
      useForm(z.object({ title: z.string() }), { title: '' }, { draft: 'post' })
    );
    await act(async () => {});
    return hook;
  };

  it('keeps a draft through a failure, until it has been submitted', async () => {
    const first = await open();
    await act(async () => first.result.current.set('title', 'Half a thought'));
    await act(first.result.current.submit(() => Promise.reject(new Error('Refused.'))));
    expect(first.result.current.formError).toBe('Refused.');
    first.unmount();

    const second = await open();
    expect(second.result.current.values.title).toBe('Half a thought');
    await act(second.result.current.submit(() => {}));
    second.unmount();

    expect((await open()).result.current.values.title).toBe('');
  });
});
