import type { Member } from '../accounts/sessions';
import type { Db } from '../db/schema';
import { canReadPost } from '../square/visibility';
import type { UploadUseKind } from './tables';

type Check = (db: Db, member: Member, targetId: string) => Promise<boolean>;

const canReadMessage: Check = async (db, member, messageId) =>
  Boolean(
    await db
      .selectFrom('messages')
      .innerJoin('members', 'members.conversationId', 'messages.conversationId')
      .select('messages.id')
      .where('messages.id', '=', messageId)
      .where('members.userId', '=', member.id)
      .executeTakeFirst()
  );
const wholeSchool: Check = async () => true;

const checks: Record<UploadUseKind, Check> = {
  message: canReadMessage,
  post: canReadPost,
  avatar: wholeSchool,
  banner: wholeSchool,
};

export async function canReadUpload(db: Db, member: Member, id: string): Promise<boolean> {
  const uses = await db
    .selectFrom('uploads')
    .leftJoin('upload_uses', 'upload_uses.uploadId', 'uploads.id')
    .select(['ownerId', 'kind', 'targetId'])
    .where('id', '=', id)
    .where('schoolId', '=', member.schoolId)
    .execute();
  for (const { ownerId, kind, targetId } of uses) {
    if (ownerId === member.id) return true;
    if (kind && targetId && (await checks[kind](db, member, targetId))) return true;
  }
  return false;
}
