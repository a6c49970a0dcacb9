import { groupRoutes, type Group, type ListedPerson } from '@campus/contract/groups';
import type { ReactNode } from 'react';
import ListCard from '@/components/ui/ListCard';
import PersonRow from '@/components/people/PersonRow';
import IconButton from '@/components/ui/IconButton';
import PagedList from '@/components/ui/PagedList';
import Screen from '@/components/ui/Screen';
import Text from '@/components/ui/Text';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { space } from '@/theme';
import { askAndChange } from './ask-and-change';
import PageHeader from './PageHeader';

export default function PlacesPage({ group }: { group: Group }): ReactNode {
  const { id, name, type } = group;
  const places = usePagedQuery(groupRoutes.places, { params: { id }, query: {} });
  const remove = ({ id: entryId, displayName }: ListedPerson): Promise<boolean> =>
    askAndChange(
      groupRoutes.removePlace,
      { params: { id, entryId } },
      {
        title: `Remove ${displayName}?`,
        message:
          type === 'class'
            ? 'This takes them out of the class on the roster.'
            : 'They will not join the group when they verify.',
        action: 'Remove',
        destructive: true,
        label: `Removing ${displayName} from "${name}"`,
        done: `${displayName} was removed.`,
      }
    );

  return (
    <Screen header={<PageHeader group={group} title="Not verified yet" />}>
      <PagedList
        query={places}
        gap={space.sm}
        header={
          places.items.length > 0 && <Text>They hold a place, and join when they verify.</Text>
        }
        renderItem={person => (
          <ListCard>
            <PersonRow
              person={person}
              trailing={
                <IconButton
                  icon="close"
                  variant="plain"
                  label={`Remove ${person.displayName}`}
                  onPress={() => remove(person)}
                />
              }
            />
          </ListCard>
        )}
        empty={{ icon: 'checkmark-circle', title: 'Nobody is waiting to join' }}
      />
    </Screen>
  );
}
