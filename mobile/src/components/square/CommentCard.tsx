import type { Comment } from '@campus/contract/square';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import ActionSheet from '@/components/ui/ActionSheet';
import Card from '@/components/ui/Card';
import IconButton from '@/components/ui/IconButton';
import StatusPill from '@/components/ui/StatusPill';
import Text from '@/components/ui/Text';
import { useSession } from '@/store/session.store';
import { deleteComment, takeDownComment, toggleHidden } from '@/store/square.store';
import { space } from '@/theme';
import Byline from './Byline';
import ReasonSheet from './ReasonSheet';

interface Props {
  comment: Comment;
  canHide?: boolean;
  children?: ReactNode;
}

export default function CommentCard({ comment, canHide, children }: Props): ReactNode {
  const { id, author, status } = comment;
  const account = useSession(state => state.account);
  const [sheet, setSheet] = useState<'menu' | 'reason'>();
  const close = (): void => setSheet(undefined);
  const isMine = author.id === account?.id;
  const canModerate = !isMine && status !== 'removed';
  const actions = [
    isMine &&
      ({
        label: 'Delete',
        icon: 'trash',
        destructive: true,
        onPress: () => deleteComment(id),
      } as const),
    canModerate &&
      canHide &&
      ({
        label: status === 'hidden' ? 'Show again' : 'Hide',
        icon: 'eye-off',
        onPress: () => toggleHidden(comment),
      } as const),
    canModerate &&
      account?.profile?.isAdmin &&
      ({
        label: 'Take down',
        icon: 'ban',
        destructive: true,
        onPress: () => setSheet('reason'),
      } as const),
  ];
  return (
    <Card
      role="article"
      aria-label={`${comment.isAnswer ? 'Answer' : 'Comment'} by ${author.displayName}`}
    >
      <View style={styles.head}>
        <Byline of={comment} />
        {comment.isAnswer && <StatusPill small tone="green" label="Answer" />}
        {status !== 'visible' && (
          <StatusPill small tone="red" label={status === 'hidden' ? 'Hidden' : 'Removed'} />
        )}
        {actions.some(Boolean) && (
          <IconButton
            icon="ellipsis-horizontal"
            label="Comment options"
            variant="plain"
            onPress={() => setSheet('menu')}
          />
        )}
      </View>
      <Text selectable variant="message">
        {comment.body}
      </Text>
      {children}
      {sheet === 'menu' && (
        <ActionSheet visible title="Comment" actions={actions} onClose={close} />
      )}
      {sheet === 'reason' && (
        <ReasonSheet
          action="Take down"
          targetId={id}
          onSubmit={reason => takeDownComment(id, reason)}
          onClose={close}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
