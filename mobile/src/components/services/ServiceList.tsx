import { serviceRoutes, type Service } from '@campus/contract/services';
import { useState, type ReactNode } from 'react';
import SearchList from '@/components/ui/SearchList';
import { useSearch } from '@/hooks/useSearch';
import ServiceRow from './ServiceRow';

interface Props {
  onPick: (service: Service) => void;
  header?: ReactNode;
}

/** Every service under a search field, for an admin to pick one. */
export default function ServiceList({ onPick, header }: Props): ReactNode {
  const [typed, setTyped] = useState('');
  return (
    <SearchList
      label="Search services"
      typed={typed}
      onType={setTyped}
      query={useSearch(serviceRoutes.list, typed)}
      header={header}
      renderRow={service => <ServiceRow service={service} onPress={() => onPick(service)} />}
      empty={{
        icon: 'grid',
        title: typed ? 'No service by that name' : 'No services yet',
        message: 'Add one with + on the Services page of School administration.',
      }}
    />
  );
}
