// Devices on the real server.
import { uploadRoutes } from '@campus/contract/uploads';
import { create } from 'axios';
import sharp from 'sharp';
import { createCall } from '@/services/create-call';
import { addMembers, removeMembers } from '../../../../../../server/src/messages/membership';
import type { TestCampus } from '../../../../../../server/src/testing/campus';
import type { TestMember } from '../../../../../../server/src/testing/seed';
import type { Transport } from '../../ports';
import { openChatSocket } from '../../socket-io';
import { Device, type DeviceOptions } from './device';

export { startCampus } from '../../../../../../server/src/testing/campus';
export { flood } from '../../../../../../server/src/testing/flood';
export { TEST_PASSWORD } from '../../../../../../server/src/testing/seed';
export { test } from '../../../../../../server/src/testing/test';
export type { TestCampus, TestMember };

export function transportFor({ url }: TestCampus, token: string): Transport {
  const headers = { Authorization: `Bearer ${token}` };
  return {
    call: createCall(create({ baseURL: `${url}/api`, headers, proxy: false })),
    openSocket: () => openChatSocket(url, token),
  };
}

/** Not launched yet. Its uploads are a small grey picture, whatever file is named. */
export function newDevice(campus: TestCampus, member: TestMember, options: DeviceOptions = {}) {
  const { id, name: displayName, role, isAdmin } = member;
  const device: Device = new Device(
    { id, displayName, role, isAdmin },
    transportFor(campus, member.token),
    {
      async upload() {
        const grey = { width: 8, height: 8, channels: 3, background: 'grey' } as const;
        const file = new Blob([await sharp({ create: grey }).jpeg().toBuffer()]);
        return (await device.network.call(uploadRoutes.upload, { file })).url;
      },
      ...options,
    }
  );
  return device;
}

export async function deviceOf(campus: TestCampus, member: TestMember, options?: DeviceOptions) {
  return (await newDevice(campus, member, options).launch()).settle();
}

/** A teacher's course group with two students, and a channel that the teacher edits. */
export async function classroom(campus: TestCampus) {
  const teacher = await campus.addMember('Dr Rao', { role: 'staff' });
  const ann = await campus.addMember('Ann');
  const ben = await campus.addMember('Ben');
  const group = await campus.addGroup('Algorithms', teacher, [ann, ben]);
  const channel = await campus.addChannel('Library', teacher, [ann, ben]);
  return { teacher, ann, ben, group, channel };
}

/** Resolves with the number of the last message before they joined. */
export const join = (campus: TestCampus, id: string, member: TestMember) =>
  campus.ctx.write(async tx => {
    await addMembers(tx, id, [member.id]);
    const conversations = tx.db.selectFrom('conversations').select('lastSeq');
    return (await conversations.where('id', '=', id).executeTakeFirstOrThrow()).lastSeq;
  });

export const expel = (campus: TestCampus, id: string, member: TestMember) =>
  campus.ctx.write(tx => removeMembers(tx, id, [member.id]));

export const notify = (editor: TestMember, channel: string, body: string, more = {}) =>
  editor.send(channel, body, { kind: 'app', ...more });

export const range = (from: number, to: number) =>
  Array.from({ length: to - from + 1 }, (_, index) => from + index);
