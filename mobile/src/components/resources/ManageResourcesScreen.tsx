import { resourceRoutes } from '@campus/contract/resources';
import { useState, type ReactNode } from 'react';
import Header from '@/components/ui/Header';
import IconButton from '@/components/ui/IconButton';
import PagedList from '@/components/ui/PagedList';
import Screen from '@/components/ui/Screen';
import Segments from '@/components/ui/Segments';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { toastError } from '@/store/feedback.store';
import { removeResource } from '@/store/resources.store';
import { colors } from '@/theme';
import AddSheet from './AddSheet';
import FeedCard from './FeedCard';
import ResourceList from './ResourceList';

const KINDS = [
  { value: 'link', label: 'Links' },
  { value: 'feed', label: 'Feeds' },
] as const;

export default function ManageResourcesScreen(): ReactNode {
  const [kind, setKind] = useState<'link' | 'feed'>('link');
  const [adding, setAdding] = useState(false);
  const feeds = usePagedQuery(resourceRoutes.feeds);
  const header = <Segments options={KINDS} value={kind} onChange={setKind} />;
  const add = (
    <IconButton
      icon="add"
      label={`Add a ${kind}`}
      variant="primary"
      onPress={() => setAdding(true)}
    />
  );
  return (
    <Screen header={<Header title="External resources" parent="/admin" actions={add} />}>
      {kind === 'link' ? (
        <ResourceList
          header={header}
          actionFor={resource => (
            <IconButton
              icon="trash"
              label={`Remove ${resource.title}`}
              variant="plain"
              color={colors.red}
              onPress={() => removeResource(resource).catch(toastError)}
            />
          )}
        />
      ) : (
        <PagedList
          query={feeds}
          header={header}
          renderItem={feed => <FeedCard key={feed.id} feed={feed} />}
          empty={{
            icon: 'logo-rss',
            title: 'No feeds yet',
            message: 'Add an RSS or Atom address, and its entries appear in the Square.',
          }}
        />
      )}
      {adding && <AddSheet kind={kind} onClose={() => setAdding(false)} />}
    </Screen>
  );
}
