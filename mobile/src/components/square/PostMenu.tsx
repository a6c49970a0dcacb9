import type { Post } from '@campus/contract/square';
import { useState, type ReactNode } from 'react';
import ActionSheet from '@/components/ui/ActionSheet';
import IconButton from '@/components/ui/IconButton';
import { useGoBack } from '@/hooks/useGoBack';
import { useSession } from '@/store/session.store';
import { approvePost, deletePost, reportPost, takeDownPost } from '@/store/square.store';
import ReasonSheet from './ReasonSheet';

export default function PostMenu({ post }: { post: Post }): ReactNode {
  const { id, status, reported } = post;
  const goBack = useGoBack('/square');
  const account = useSession(state => state.account);
  const [sheet, setSheet] = useState<'menu' | 'Report' | 'Reject' | 'Take down'>();
  const close = (): void => setSheet(undefined);
  const canReview = account?.profile?.isAdmin && status !== 'rejected' && status !== 'removed';
  const refusal = status === 'pending' ? 'Reject' : 'Take down';
  // The report may be the one that hides the post.
  const report = (reason: string): Promise<void> => reportPost(id, reason).then(goBack);
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="Post options"
        onPress={() => setSheet('menu')}
      />
      {sheet === 'menu' && (
        <ActionSheet
          visible
          title="Post"
          onClose={close}
          actions={[
            status === 'published' &&
              post.author.id !== account?.id && {
                label: reported ? 'Reported' : 'Report',
                icon: 'flag',
                disabled: reported,
                onPress: () => setSheet('Report'),
              },
            canReview &&
              status !== 'published' && {
                label: 'Approve',
                icon: 'checkmark-circle',
                onPress: () => approvePost(id),
              },
            canReview && {
              label: refusal,
              icon: 'ban',
              destructive: true,
              onPress: () => setSheet(refusal),
            },
            post.canDelete && {
              label: 'Delete',
              icon: 'trash',
              destructive: true,
              onPress: async () => (await deletePost(id)) && goBack(),
            },
          ]}
        />
      )}
      {sheet && sheet !== 'menu' && (
        <ReasonSheet
          action={sheet}
          targetId={id}
          onSubmit={sheet === 'Report' ? report : reason => takeDownPost(id, reason)}
          onClose={close}
        />
      )}
    </>
  );
}
