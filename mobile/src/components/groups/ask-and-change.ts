import { groupRoutes, type Group, type ListedPerson } from '@campus/contract/groups';
import type { Route, RouteInput } from '@campus/contract/http';
import { confirm, toast, toastError, type Question } from '@/store/feedback.store';
import { changeGroup } from '@/store/groups.store';

interface Wording extends Question {
  /** Its name among unsent changes. */
  label: string;
  /** The toast once it has been made. */
  done: string;
}

/** Resolves to whether the change was agreed to, and then made or queued. A refusal is a toast. */
export async function askAndChange<R extends Route>(
  route: R,
  input: RouteInput<R>,
  { label, done, ...question }: Wording
): Promise<boolean> {
  if (!(await confirm(question))) return false;
  try {
    const { queued } = await changeGroup(route, input, label);
    if (!queued) toast(done);
    return true;
  } catch (error) {
    toastError(error);
    return false;
  }
}

export const askToMakeOwner = (
  group: Group,
  { id: userId, displayName }: Pick<ListedPerson, 'id' | 'displayName'>
): Promise<boolean> =>
  askAndChange(
    groupRoutes.setOwner,
    { params: { id: group.id }, body: { userId } },
    {
      title: `Make ${displayName} the owner?`,
      message:
        group.type === 'class'
          ? 'The present owner stays only if the roster lists them in this class.'
          : group.myRole === 'owner'
            ? 'You stay as an admin, and only they can hand it back.'
            : 'The owner appoints admins and replaces the join code.',
      action: 'Make owner',
      label: `New owner for "${group.name}"`,
      done: `${displayName} now owns the group.`,
    }
  );
