import { randomUUID } from 'node:crypto';
import { accountRoutes } from '@campus/contract/accounts';
import type { Listing } from '@campus/contract/roster';
import type { TestCampus } from './campus';
import type { Client } from './client';
import { TEST_PASSWORD } from './seed';

/** Signs up and verifies as someone on the roster, through the API and the mailbox. */
export async function verifyAs(
  campus: TestCampus,
  { memberNo, realName, email }: Listing,
  signInEmail = `${randomUUID()}@home.example`
): Promise<Client & { id: string; email: string }> {
  const credentials = { email: signInEmail, password: TEST_PASSWORD };
  const { token, user } = await campus.client().call(accountRoutes.signUp, { body: credentials });
  const client = campus.client(token);
  const claim = { school: campus.schoolId, memberNo, realName };
  await client.call(accountRoutes.startVerify, { body: claim });
  const code = await campus.mailbox.takeCode(email);
  await client.call(accountRoutes.confirmVerify, { body: { code } });
  return { ...client, id: user.id, email: signInEmail };
}
