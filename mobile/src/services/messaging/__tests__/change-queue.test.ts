import { MINUTE } from '@campus/contract/time';
import { expect } from 'vitest';
import { classroom, deviceOf, notify, test } from './support/campus';
import { until, type Device } from './support/device';

/** Answers that event with a 500, until the returned function is called. */
function failOn({ network }: Device, name: string) {
  const { onEmit } = network;
  network.onEmit = (event, _payload, _answer, acknowledge) => {
    if (event === name) acknowledge?.({ ok: false, status: 500, reason: 'Something went wrong.' });
    return event !== name;
  };
  return () => void (network.onEmit = onEmit);
}

test('a change that the server keeps failing on holds up only what rests on it', async ({
  campus,
}) => {
  const { teacher, ann, group, channel } = await classroom(campus);
  const notice = await notify(teacher, channel, 'Open late', { pin: {} });
  const regretted = await ann.send(group, 'regretted');
  const [phone, laptop] = [await deviceOf(campus, ann), await deviceOf(campus, ann)];
  const mend = failOn(phone, 'message:read');

  await phone.see(channel, notice.seq);
  phone.actions.removeFromShelf(notice);
  phone.actions.deleteMessage(regretted);
  phone.actions.mute(channel, 'forever');
  await until(() => {
    expect(laptop.texts(group)).toEqual(['(deleted)']);
    expect(laptop.thread(channel).row.muted).toBe(true);
  });
  expect(phone.shelf()).toEqual([]);
  expect(laptop.shelf()).toHaveLength(1);

  mend();
  phone.clock.advance(MINUTE);
  await until(() => expect(laptop.shelf()).toEqual([]));
  expect(phone.refusals).toEqual([]);
});
