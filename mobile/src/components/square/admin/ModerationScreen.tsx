import { squareRoutes } from '@campus/contract/square';
import { useState, type ReactNode } from 'react';
import Header from '@/components/ui/Header';
import PagedList from '@/components/ui/PagedList';
import Screen from '@/components/ui/Screen';
import Section from '@/components/ui/Section';
import Segments from '@/components/ui/Segments';
import SwitchRow from '@/components/ui/SwitchRow';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useQuery } from '@/hooks/useQuery';
import { toastError } from '@/store/feedback.store';
import { setModeration } from '@/store/square.store';
import ReviewCard from './ReviewCard';

const QUEUES = [
  { value: 'pending', label: 'Pending' },
  { value: 'reported', label: 'Reported' },
] as const;

export default function ModerationScreen(): ReactNode {
  const [queue, setQueue] = useState<'pending' | 'reported'>('pending');
  const setting = useQuery(squareRoutes.moderation).data;
  const posts = usePagedQuery(squareRoutes.reviewQueue, { query: { queue } });
  const options = QUEUES.map(({ value, label }) => ({
    value,
    label: posts.data ? `${label} (${posts.data[value]})` : label,
  }));
  const header = (
    <>
      {setting && (
        <Section>
          <SwitchRow
            title="Review new posts"
            subtitle="Each waits for approval before others see it"
            value={setting.moderationOn}
            onChange={on => setModeration(on).catch(toastError)}
          />
        </Section>
      )}
      <Segments options={options} value={queue} onChange={setQueue} />
    </>
  );
  return (
    <Screen header={<Header title="Moderation" parent="/admin" />}>
      <PagedList
        query={posts}
        header={header}
        renderItem={item => <ReviewCard key={item.id} item={item} />}
        empty={{
          icon: 'shield-checkmark',
          tone: 'green',
          title: `No ${queue} posts`,
          message: 'There is nothing here to review.',
        }}
      />
    </Screen>
  );
}
