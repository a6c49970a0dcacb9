// What the members menu does, each after a question that says what follows.
import { adminRoutes, type RosterEntry } from '@campus/contract/admin';
import type { Route, RouteInput } from '@campus/contract/http';
import { confirm, toast, toastError, type Question } from '@/store/feedback.store';
import { write } from '@/store/writes.store';

async function askThenWrite<R extends Route>(
  question: Question,
  route: R,
  input: RouteInput<R>,
  outcome: string
): Promise<void> {
  if (!(await confirm(question))) return;
  try {
    const label = question.title.replace(/\?$/, '');
    const { queued } = await write(route, input, { label, refresh: [adminRoutes.members] });
    if (!queued) toast(outcome);
  } catch (error) {
    toastError(error);
  }
}

export const setSuspended = ({ id, realName }: RosterEntry, suspended: boolean): Promise<void> =>
  askThenWrite(
    suspended
      ? {
          title: `Suspend ${realName}?`,
          message:
            'They are signed out at once, and cannot sign in or verify until you restore them.',
          action: 'Suspend',
          destructive: true,
        }
      : {
          title: `Restore ${realName}?`,
          message: 'They can use the app again.',
          action: 'Restore',
        },
    adminRoutes.setSuspended,
    { params: { id }, body: { suspended } },
    `${realName} is ${suspended ? 'suspended' : 'restored'}`
  );

export const setAdmin = ({ id, realName }: RosterEntry, isAdmin: boolean): Promise<void> =>
  askThenWrite(
    isAdmin
      ? {
          title: `Make ${realName} a school admin?`,
          message:
            'Admins see and change the roster, moderate the square and appoint other admins.',
          action: 'Make admin',
        }
      : {
          title: `Remove ${realName} as admin?`,
          message: 'They stay a member.',
          action: 'Remove',
          destructive: true,
        },
    adminRoutes.setAdmin,
    { params: { id }, body: { isAdmin } },
    `${realName} is ${isAdmin ? 'now' : 'no longer'} an admin`
  );

export const release = ({ id, realName }: RosterEntry, userId: string): Promise<void> =>
  askThenWrite(
    {
      title: `Release ${realName}'s entry?`,
      message:
        'Their account is suspended for good. A new account can then verify as them, and starts without their chats.',
      action: 'Release',
      destructive: true,
    },
    adminRoutes.release,
    { params: { id }, body: { userId } },
    'Entry released'
  );
