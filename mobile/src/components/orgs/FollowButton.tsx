import type { Org } from '@campus/contract/orgs';
import type { ReactNode } from 'react';
import Button from '@/components/ui/Button';
import Text from '@/components/ui/Text';
import { toastError } from '@/store/feedback.store';
import { setFollowing } from '@/store/orgs.store';

export default function FollowButton({ org }: { org: Org }): ReactNode {
  if (org.forced || org.myRole) {
    const reason = org.forced
      ? `Everyone in ${org.unitName ?? 'the school'} follows this account.`
      : 'You follow this account while you hold a role in it.';
    return (
      <>
        <Button disabled icon="lock-closed" label="Following" accessibilityHint={reason} />
        <Text variant="meta" centered>
          {reason}
        </Text>
      </>
    );
  }
  return (
    <Button
      variant={org.following ? 'outline' : 'primary'}
      label={org.following ? 'Unfollow' : 'Follow'}
      onPress={() => setFollowing(org, !org.following).catch(toastError)}
    />
  );
}
