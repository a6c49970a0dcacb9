import { conversationRoutes } from '@campus/contract/conversations';

export const on = (target, body?) => ({ params: { id: target.id ?? target }, body });

export async function rowOf(member, id) {
  const { conversations } = await member.call(conversationRoutes.list);
  return conversations.find(conversation => conversation.id === id);
}

/** A teacher's group of two students, and a channel that the teacher edits and they follow. */
export async function classroom(campus) {
  const teacher = await campus.addMember('Prof. Chen', { role: 'staff' });
  const [ann, bo] = await Promise.all([campus.addMember('Ann'), campus.addMember('Bo')]);
  const group = await campus.addGroup('Algorithms', teacher, [ann, bo]);
  const channel = await campus.addChannel('Library', teacher, [ann, bo]);
  const notice = (body, more?) => teacher.send(channel, body, { kind: 'app', ...more });
  return { teacher, ann, bo, group, channel, notice };
}
