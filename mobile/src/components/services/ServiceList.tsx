import { serviceRoutes, type Service } from '@campus/contract/services';
import type { ReactNode } from 'react';
import SearchList from '@/components/ui/SearchList';
import ServiceRow from './ServiceRow';

interface Props {
  onPick: (service: Service) => void;
  header?: ReactNode;
}

/** Every service under a search field, for an admin to pick one. */
export default function ServiceList({ onPick, header }: Props): ReactNode {
  return (
    <SearchList
      label="Search services"
      route={serviceRoutes.list}
      header={header}
      renderRow={service => <ServiceRow service={service} onPress={() => onPick(service)} />}
      empty={{
        icon: 'grid',
        title: 'No services yet',
        message: 'Add one with + on the Services page of School administration.',
      }}
      noMatch="No service by that name"
    />
  );
}
