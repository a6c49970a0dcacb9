import { orgRoutes } from '@campus/contract/orgs';
import { useState, type ReactNode } from 'react';
import SearchList from '@/components/ui/SearchList';
import Row from '@/components/ui/Row';
import { useSearch } from '@/hooks/useSearch';
import { plural } from '@/lib/plural';

interface Props {
  header: ReactNode;
  onPick: (unitId: string, name: string) => void;
}

export default function UnitList({ header, onPick }: Props): ReactNode {
  const [typed, setTyped] = useState('');
  return (
    <SearchList
      label="Search roster units"
      typed={typed}
      onType={setTyped}
      query={useSearch(orgRoutes.units, typed)}
      header={header}
      renderRow={({ id, name, people }) => (
        <Row
          title={name}
          subtitle={plural(people, 'person', 'people')}
          trailing={null}
          onPress={() => onPick(id, name)}
        />
      )}
      empty={{
        icon: 'business',
        title: typed ? 'No unit by that name' : 'No roster units yet',
        message: 'Units come from the organisations that an imported roster names.',
      }}
    />
  );
}
