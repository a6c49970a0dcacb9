import type { PostSummary } from '@campus/contract/square';
import type { ReactNode } from 'react';
import Chip from '@/components/ui/Chip';
import { plural } from '@/lib/plural';
import { toastError } from '@/store/feedback.store';
import { toggleLike } from '@/store/square.store';

export default function LikeButton({ post }: { post: PostSummary }): ReactNode {
  const { liked, likeCount } = post;
  return (
    <Chip
      icon={liked ? 'heart' : 'heart-outline'}
      label={String(likeCount)}
      aria-label={`Like, ${plural(likeCount, 'like')}`}
      selected={liked}
      onPress={() => toggleLike(post).catch(toastError)}
    />
  );
}
