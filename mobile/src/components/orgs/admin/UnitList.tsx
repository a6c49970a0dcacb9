import { orgRoutes } from '@campus/contract/orgs';
import { useState, type ReactNode } from 'react';
import ListCard from '@/components/people/ListCard';
import PagedList from '@/components/ui/PagedList';
import Row from '@/components/ui/Row';
import SearchField from '@/components/ui/SearchField';
import { useSearch } from '@/hooks/useSearch';
import { plural } from '@/lib/plural';
import { space } from '@/theme';

interface Props {
  header: ReactNode;
  onPick: (unitId: string, name: string) => void;
}

export default function UnitList({ header, onPick }: Props): ReactNode {
  const [typed, setTyped] = useState('');
  return (
    <PagedList
      query={useSearch(orgRoutes.units, typed)}
      gap={space.sm}
      header={
        <>
          {header}
          <SearchField
            label="Search roster units"
            maxLength={100}
            value={typed}
            onChangeText={setTyped}
          />
        </>
      }
      renderItem={({ id, name, people }) => (
        <ListCard>
          <Row
            title={name}
            subtitle={plural(people, 'person', 'people')}
            trailing={null}
            onPress={() => onPick(id, name)}
          />
        </ListCard>
      )}
      empty={{
        icon: 'business',
        title: typed ? 'No unit by that name' : 'No roster units yet',
        message: 'Units come from the organisations that an imported roster names.',
      }}
    />
  );
}
