// Changes to one's own profile, and signing out.
import { accountRoutes, type NotificationSettings, type Profile } from '@campus/contract/accounts';
import { plural } from '@/lib/plural';
import type { LocalImage } from '@/services/image.service';
import { confirm } from './feedback.store';
import { countUnsent, signOut, updateAccount, useSession } from './session.store';
import { write } from './writes.store';

async function editProfile(edit: (profile: Profile) => Partial<Profile>): Promise<void> {
  const { account } = useSession.getState();
  if (!account?.profile) return;
  await updateAccount({ ...account, profile: { ...account.profile, ...edit(account.profile) } });
}

/** Takes effect on this device at once, and is undone if the server refuses it. */
export async function setNotification(
  name: keyof NotificationSettings,
  on: boolean
): Promise<void> {
  const show = (value: boolean): Promise<void> =>
    editProfile(({ notifications }) => ({ notifications: { ...notifications, [name]: value } }));
  await show(on);
  try {
    await write(
      accountRoutes.updateMe,
      { body: { [name]: on } },
      { label: 'Notification setting', refresh: [accountRoutes.me] }
    );
  } catch (error) {
    await show(!on);
    throw error;
  }
}

export async function setAvatar(image: LocalImage | null): Promise<void> {
  const result = await write(
    accountRoutes.updateMe,
    { body: { avatarUrl: image?.uri ?? null } },
    { label: 'Profile photo', images: image ? [image] : [], refresh: [accountRoutes.me] }
  );
  if (result.queued) await editProfile(() => ({ avatarUrl: image?.uri ?? null }));
  else await updateAccount(result.reply.user);
}

export async function askToSignOut(): Promise<void> {
  const unsent = await countUnsent();
  const agreed = await confirm({
    title: 'Sign out?',
    message:
      unsent > 0
        ? `${plural(unsent, 'unsent item')} will be lost, along with your drafts.`
        : 'Your messages and drafts will be removed from this device.',
    action: 'Sign out',
    destructive: true,
  });
  if (agreed) await signOut();
}
