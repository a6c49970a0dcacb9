import {
  responsibilityRoutes,
  type ItemFilter,
  type ItemStatus,
  type ResponsibilityItem,
} from '@campus/contract/responsibility';
import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import ActionSheet from '@/components/ui/ActionSheet';
import Header from '@/components/ui/Header';
import IconButton from '@/components/ui/IconButton';
import PagedList from '@/components/ui/PagedList';
import Screen from '@/components/ui/Screen';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { toastError } from '@/store/feedback.store';
import { write } from '@/store/writes.store';
import { STATUS_CHOICES } from './item-labels';
import ItemCard from './ItemCard';
import ItemFilters from './ItemFilters';

const setStatus = ({ id, need }: ResponsibilityItem, status: ItemStatus): Promise<unknown> =>
  write(
    responsibilityRoutes.update,
    { params: { id }, body: { status } },
    { label: `The status of ${need}`, refresh: [responsibilityRoutes.list] }
  ).catch(toastError);

export default function ResponsibilityScreen(): ReactNode {
  const router = useRouter();
  const [filter, setFilter] = useState<ItemFilter>({});
  const [changing, setChanging] = useState<ResponsibilityItem>();
  const query = usePagedQuery(responsibilityRoutes.list, { query: filter });
  const open = (id: string): void => router.push(`/admin/responsibility/${id}`);
  const add = (
    <IconButton variant="primary" icon="add" label="New item" onPress={() => open('new')} />
  );

  return (
    <Screen
      header={
        <Header title="Responsibility list" parent="/admin" actions={add}>
          <ItemFilters filter={filter} onChange={setFilter} />
        </Header>
      }
    >
      <PagedList
        query={query}
        renderItem={item => (
          <ItemCard
            item={item}
            onChangeStatus={() => setChanging(item)}
            onEdit={() => open(item.id)}
          />
        )}
        empty={
          Object.values(filter).some(Boolean)
            ? {
                icon: 'filter',
                title: 'No item matches',
                action: { label: 'Show all', onPress: () => setFilter({}) },
              }
            : {
                icon: 'clipboard',
                title: 'No items yet',
                message: 'Record a service need, who answers for it, and how far it has come.',
                action: { label: 'Add the first', onPress: () => open('new') },
              }
        }
      />
      {changing && (
        <ActionSheet
          visible
          title={changing.need}
          onClose={() => setChanging(undefined)}
          actions={STATUS_CHOICES.map(({ value, label }) => ({
            label,
            disabled: value === changing.status,
            onPress: () => setStatus(changing, value),
          }))}
        />
      )}
    </Screen>
  );
}
