import { orgRoutes } from '@campus/contract/orgs';
import type { ReactNode } from 'react';
import SearchList from '@/components/ui/SearchList';
import Row from '@/components/ui/Row';
import { plural } from '@/lib/plural';

interface Props {
  header: ReactNode;
  onPick: (unitId: string, name: string) => void;
}

export default function UnitList({ header, onPick }: Props): ReactNode {
  return (
    <SearchList
      label="Search roster units"
      route={orgRoutes.units}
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
        title: 'No roster units yet',
        message: 'Units come from the organisations that an imported roster names.',
      }}
      noMatch="No unit by that name"
    />
  );
}
