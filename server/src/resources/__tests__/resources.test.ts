import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { MAX_FEED_BYTES, resourceRoutes as routes } from '@campus/contract/resources';
import { HOUR } from '@campus/contract/time';
import { expect } from 'vitest';
import { addAdmin } from '../../orgs/__tests__/support';
import { test as base } from '../../testing/test';
import { item, openSite, rss } from './support';

const test = base.extend<{ site: Awaited<ReturnType<typeof openSite>> }>({
  site: async ({ campus }, provide) => {
    campus.ctx.settings.FEEDS_ALLOW_PRIVATE = true;
    const site = await openSite();
    await provide(site);
    site.close();
  },
});

const from = (url, more = {}) => ({ body: { id: randomUUID(), source: 'Province', url, ...more } });
const titlesFor = async reader => (await reader.call(routes.list)).items.map(({ title }) => title);

test('a link added by hand is listed once, in its own school', async ({ campus }) => {
  const admin = await addAdmin(campus);
  const outsider = await addAdmin(campus, { schoolId: await campus.addSchool('Other') });
  const add = url => admin.call(routes.add, from(url, { title: 'Again' }));
  const input = from('https://edu.example/grants', { title: 'Grants' });
  await Promise.all([1, 2].map(() => admin.call(routes.add, input)));

  await expect(add('https://EDU.example/grants')).rejects.toThrow(/already in the list/);
  await expect(add('javascript:x()')).rejects.toThrow(/must start with http/);
  expect(await titlesFor(await campus.addMember('Mei'))).toEqual(['Grants']);
  expect(await titlesFor(outsider)).toEqual([]);
  expect((await outsider.attempt(routes.remove, { params: input.body })).status).toBe(404);
});

test('the hourly check adds only what is new, and nothing that was removed', async ({
  campus,
  site,
}) => {
  const admin = await addAdmin(campus);
  const first = [item('B', 'b'), item('A', 'a'), item('A again', 'a')];
  site.pages['/old'] = response => response.writeHead(301, { location: '/news/rss' }).end();
  site.pages['/news/rss'] = rss(first);

  expect((await admin.call(routes.addFeed, from(`${site.url}/old`))).added).toBe(2);
  await expect(admin.call(routes.addFeed, from(`${site.url}/old`))).rejects.toThrow(/already/);
  const { items } = await admin.call(routes.list);
  expect(items.map(({ url }) => url)).toEqual([`${site.url}/news/b`, `${site.url}/news/a`]);

  await admin.call(routes.remove, { params: { id: items[0]!.id } });
  site.pages['/news/rss'] = rss([item('C', 'c'), ...first]);
  campus.advanceClock(HOUR);
  await campus.runDueJobs();
  expect(await titlesFor(admin)).toEqual(['C', 'A']);
});

test("a feed's last error shows until a check works", async ({ campus, site }) => {
  const admin = await addAdmin(campus);
  site.pages['/rss'] = rss([item('A', 'a')]);
  const { feed } = await admin.call(routes.addFeed, from(`${site.url}/rss`));
  async function errorAfter(page) {
    site.pages['/rss'] = page;
    await admin.call(routes.refreshFeed, { params: { id: feed.id } });
    return (await admin.call(routes.feeds)).items[0].lastError;
  }
  const huge = Buffer.alloc(MAX_FEED_BYTES + 1, ' ');
  const zipped = response => response.setHeader('content-encoding', 'gzip').end(gzipSync(huge));

  expect(await errorAfter(undefined)).toMatch(/404/);
  expect(await errorAfter('<html>Maintenance</html>')).toMatch(/RSS or Atom/);
  expect(await errorAfter(huge)).toMatch(/at most 5 MB/);
  expect(await errorAfter(zipped)).toMatch(/at most 5 MB/);
  expect(await errorAfter(response => response.write('<rss>'))).toMatch(/within 10 seconds/);
  expect(await titlesFor(admin)).toEqual(['A']);
  expect(await errorAfter(rss([]))).toBeNull();
});

base(
  'a private address is refused without a request, unless the operator allows it',
  async ({ campus, onTestFinished }) => {
    const admin = await addAdmin(campus);
    const site = await openSite();
    onTestFinished(site.close);
    site.pages['/rss'] = rss([item('A', 'a')]);

    for (const url of [site.url, site.url.replace('127.0.0.1', 'localhost')]) {
      await expect(admin.call(routes.addFeed, from(`${url}/rss`))).rejects.toThrow(
        /private address/
      );
    }
    expect(site.visits).toEqual([]);
    expect((await admin.call(routes.feeds)).items).toEqual([]);
  }
);
