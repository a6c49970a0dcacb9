import type { Member } from '../accounts/sessions';
import type { Db } from '../db/schema';

export const canReadPost = async (_db: Db, _member: Member, _postId: string): Promise<boolean> =>
  false;
