import { conversationRoutes } from '@campus/contract/conversations';
import { messageRoutes } from '@campus/contract/messages';
import { MINUTE } from '@campus/contract/time';
import { expect } from 'vitest';
import {
  classroom,
  flood,
  newDevice,
  notify,
  test,
} from '../../messaging/__tests__/support/campus';
import { raiseAlerts } from '../alerts';
import { createLocalPushGateway, type PushItem } from '../push-gateway';

function fakeTray() {
  const showing = new Map<string | undefined, PushItem>();
  const taps = new Set<(item: PushItem) => void>();
  const gateway = createLocalPushGateway({
    show: async item => showing.set(item.target?.conversationId, item),
    dismiss: async id => (id ? showing.delete(id) : showing.clear()),
    onTap: handler => (taps.add(handler), () => void taps.delete(handler)),
  });
  return { gateway, showing, tap: (item: PushItem) => taps.forEach(handler => handler(item)) };
}

async function phoneOf(campus, member) {
  const { gateway, showing } = fakeTray();
  const settings = { chatAlerts: true, noticeAlerts: true, reminderEmails: true };
  const raised: string[] = [];
  gateway.onReceive(({ title, body }) => raised.push(`${title} | ${body}`));
  const phone = newDevice(campus, member, {
    onLaunch: engine => raiseAlerts(engine, gateway, () => settings),
  });
  await (await phone.launch()).settle();
  return { phone, settings, raised, showing };
}

test('a burst raises one alert for each conversation, and a tracked message breaks through', async ({
  campus,
}) => {
  const { teacher, ann, ben, group, channel } = await classroom(campus);
  const { phone, raised, showing } = await phoneOf(campus, ben);
  phone.clock.pause();
  await ann.send(group, 'lunch?');
  await phone.actions.syncNow();
  await flood(campus, ann, group, 50);
  await notify(teacher, channel, 'open late');
  await ben.send(group, 'my own');
  await phone.actions.syncNow();
  expect(raised).toEqual(['Algorithms | Ann: lunch?', 'Library | open late']);

  await teacher.send(group, 'room change', { tracked: true });
  await ann.send(group, 'ok');
  await phone.actions.syncNow();
  await expect
    .poll(() => showing.get(group)?.target)
    .toEqual({ conversationId: group, seq: 53, important: true });
  phone.clock.advance(MINUTE);
  await ann.send(group, 'later');
  await phone.actions.syncNow();
  expect(raised.slice(2)).toEqual(['Algorithms | Dr Rao: room change', 'Algorithms | Ann: later']);
});

test('the open conversation raises none, unless the app is in the background', async ({
  campus,
}) => {
  const { ann, ben, group } = await classroom(campus);
  const { phone, raised } = await phoneOf(campus, ben);
  await phone.open(group);
  await ann.send(group, 'in front');
  await phone.settle();
  expect(raised).toEqual([]);

  phone.engine.setForeground(false);
  // As on Android, where no timer runs in the background.
  phone.clock.pause();
  await ann.send(group, 'behind');
  await expect.poll(() => raised).toEqual(['Algorithms | Ann: behind']);
  const { conversation } = await ann.call(conversationRoutes.openDirect, {
    body: { userId: ben.id },
  });
  await ann.send(conversation.id, 'first words');
  await expect.poll(() => raised.at(-1)).toBe('Ann | first words');
});

test('a mute and the two switches silence their own alerts', async ({ campus }) => {
  const { teacher, ann, ben, group, channel } = await classroom(campus);
  const { phone, settings, raised } = await phoneOf(campus, ben);
  const sendBoth = async (text: string) => {
    phone.clock.advance(MINUTE);
    await ann.send(group, text);
    await notify(teacher, channel, text);
    await phone.settle();
  };
  settings.chatAlerts = false;
  await sendBoth('one');
  Object.assign(settings, { chatAlerts: true, noticeAlerts: false });
  await sendBoth('two');
  settings.noticeAlerts = true;
  phone.actions.mute(group, 'forever');
  phone.actions.mute(channel, 'forever');
  await teacher.send(group, 'tracked', { tracked: true });
  await sendBoth('three');
  expect(raised).toEqual(['Library | one', 'Algorithms | Ann: two']);
});

test('an alert is withdrawn when its message is deleted, or read on any device', async ({
  campus,
}) => {
  const { teacher, ann, ben, group, channel } = await classroom(campus);
  const { showing } = await phoneOf(campus, ben);
  const chat = await ann.send(group, 'oops');
  const notice = await notify(teacher, channel, 'open late');
  await expect.poll(() => showing.size).toBe(2);
  await ann.call(messageRoutes.remove, { params: { id: chat.id } });
  await expect.poll(() => [...showing.keys()]).toEqual([channel]);
  await ben.call(messageRoutes.markSeen, { params: { id: notice.id } });
  await expect.poll(() => showing.size).toBe(0);
});

test('of what piled up while the app was closed only a reminder alerts, and only once', async ({
  campus,
}) => {
  const { teacher, ann, ben, group, channel } = await classroom(campus);
  const { phone, raised } = await phoneOf(campus, ben);
  await phone.close();
  const { id } = await teacher.send(group, 'sign the form', { tracked: true });
  await ann.send(group, 'chat');
  await notify(teacher, channel, 'notice');
  await teacher.call(messageRoutes.remind, { params: { id } });

  await (await phone.launch()).settle();
  await (await phone.restart()).settle();
  expect(raised).toEqual(['Algorithms | Reminder from Dr Rao: sign the form']);

  phone.actions.mute(group, 'forever');
  campus.advanceClock(30 * MINUTE);
  await teacher.call(messageRoutes.remind, { params: { id } });
  await expect.poll(() => raised).toHaveLength(2);
  expect(phone.texts(group)).toEqual(['sign the form', 'chat']);
});

test("the gateway passes on injected items and taps, and only its member's", async () => {
  const { gateway, showing, tap } = fakeTray();
  const heard: string[] = [];
  expect(gateway.register('ann')).toBe('local:ann');
  const stop = gateway.onReceive(({ title }, how) => heard.push(`${title} ${how}`));
  gateway.inject({ userId: 'ann', title: 'mine', body: '' });
  gateway.send('ben', 'not mine', '');
  tap({ userId: 'ben', title: 'not mine', body: '' });
  tap({ userId: 'ann', title: 'mine', body: '' });
  stop();
  tap({ userId: 'ann', title: 'too late', body: '' });
  expect(heard).toEqual(['mine arrived', 'mine tapped']);
  await expect.poll(() => [...showing.values()].map(item => item.title)).toEqual(['mine']);
});
