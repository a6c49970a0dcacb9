// Members who keep sending through the app's own engine, whatever happens to the server.
import { setTimeout as sleep } from 'node:timers/promises';
import { conversationRoutes } from '@campus/contract/conversations';
import { expect } from 'vitest';
import { deviceOf } from '@/services/messaging/__tests__/support/campus';

export async function addGroupOf(campus, count) {
  const members = await Promise.all(
    [...Array(count).keys()].map(n => campus.addMember(`Member ${n}`))
  );
  return { members, group: await campus.addGroup('Busy', members[0], members) };
}

async function wholeHistory(device, id) {
  const all = [];
  for (;;) {
    const query = { after: all.length, limit: 200 };
    const page = await device.network.call(conversationRoutes.history, { params: { id }, query });
    all.push(...page.messages);
    if (!page.messages.length) return all;
  }
}

/** Member `n` connects to `urls[n % urls.length]`. */
export async function startChatter(urls, { members, group }) {
  let sending = true;
  const talkers = await Promise.all(
    members.map(async (member, n) => {
      const device = await deviceOf({ url: urls[n % urls.length] }, member);
      const talker = { member, device, sent: [], acknowledged: [], delivered: [] };
      device.network.onEvent = (event, payload) => {
        if (event === 'message:new') talker.delivered.push(payload.seq);
        if (event === 'message:ack' && payload.state === 'sent')
          talker.acknowledged.push(payload.message);
        return payload;
      };
      return talker;
    })
  );
  const loops = talkers.map(async ({ member, device, sent }) => {
    for (; sending; await sleep(15)) {
      if (device.engine.outbox.all().length >= 3) continue;
      sent.push(`private words ${sent.length + 1} of ${member.name}`);
      await device.actions.send(group, { text: sent.at(-1) });
    }
  });

  return {
    talkers,
    /** Resolves once each of these has had more messages acknowledged. */
    async progress(among = talkers) {
      const before = among.map(talker => talker.acknowledged.length);
      await expect
        .poll(() => among.every((talker, n) => talker.acknowledged.length > before[n] + 1), {
          timeout: 90_000,
        })
        .toBe(true);
    },
    async expectNothingLost() {
      sending = false;
      await Promise.all(loops);
      for (const { device } of talkers) await device.flushed();
      const stored = await wholeHistory(talkers[0].device, group);
      const bodyAt = seq => stored[seq - 1]?.body;

      expect(stored.map(message => message.seq)).toEqual(stored.map((_, index) => index + 1));
      for (const { member, device, sent, acknowledged, delivered } of talkers) {
        expect(stored.filter(m => m.senderId === member.id).map(m => m.body)).toEqual(sent);
        expect(acknowledged.filter(({ seq, body }) => bodyAt(seq) !== body)).toEqual([]);
        expect(delivered.filter((seq, index) => seq <= delivered[index - 1])).toEqual([]);
        await expect.poll(() => device.texts(group).at(-1)).toBe(stored.at(-1).body);
        expect(
          device.thread(group).messages.filter(({ seq, body }) => bodyAt(seq) !== body)
        ).toEqual([]);
        expect(device.counts(group).red).toBe(stored.length - sent.length);
      }
    },
  };
}
