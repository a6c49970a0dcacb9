import { serviceRoutes, type Service } from '@campus/contract/services';
import { useState, type ReactNode } from 'react';
import ListCard from '@/components/people/ListCard';
import PagedList from '@/components/ui/PagedList';
import SearchField from '@/components/ui/SearchField';
import { useSearch } from '@/hooks/useSearch';
import { space } from '@/theme';
import ServiceRow from './ServiceRow';

interface Props {
  onPick: (service: Service) => void;
  header?: ReactNode;
}

/** Every service under a search field, for an admin to pick one. */
export default function ServiceList({ onPick, header }: Props): ReactNode {
  const [typed, setTyped] = useState('');
  return (
    <PagedList
      query={useSearch(serviceRoutes.list, typed)}
      gap={space.sm}
      header={
        <>
          {header}
          <SearchField
            label="Search services"
            maxLength={100}
            value={typed}
            onChangeText={setTyped}
          />
        </>
      }
      renderItem={service => (
        <ListCard>
          <ServiceRow service={service} onPress={() => onPick(service)} />
        </ListCard>
      )}
      empty={{
        icon: 'grid',
        title: typed ? 'No service by that name' : 'No services yet',
        message: 'Add one with + on the Services page of School administration.',
      }}
    />
  );
}
