import type { PostStatus, PostSummary } from '@campus/contract/square';
import type { ReactNode } from 'react';
import Banner from '@/components/ui/Banner';
import ChipRow from '@/components/ui/ChipRow';
import StatusPill from '@/components/ui/StatusPill';
import Text from '@/components/ui/Text';
import { dateAndTime } from '@/lib/time';
import { colors, type Tone } from '@/theme';

const STATES: Partial<Record<PostStatus, { label: string; tone: Tone }>> = {
  pending: { label: 'Pending review', tone: 'yellow' },
  hidden: { label: 'Hidden until reviewed', tone: 'yellow' },
  rejected: { label: 'Rejected', tone: 'red' },
  removed: { label: 'Removed', tone: 'red' },
};

/** A post's state, whether it is a question, and its event. */
export default function PostFacts({ post }: { post: PostSummary }): ReactNode {
  const { isQuestion, event, reviewNote } = post;
  const state = STATES[post.status];
  return (
    <>
      {(state || isQuestion) && (
        <ChipRow wrap flush>
          {state && <StatusPill {...state} />}
          {isQuestion && <StatusPill tone="blue" icon="help-circle" label="Question" />}
        </ChipRow>
      )}
      {reviewNote && <Text color={colors.red}>Reason: {reviewNote}</Text>}
      {event && (
        <Banner
          rounded
          tone="brand"
          icon="calendar"
          text={`${dateAndTime(event.startsAt)} · ${event.place}`}
        />
      )}
    </>
  );
}
