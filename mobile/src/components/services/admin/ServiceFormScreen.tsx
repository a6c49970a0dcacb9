import { serviceRoutes } from '@campus/contract/services';
import type { ReactNode } from 'react';
import EditorLoader from '@/components/ui/EditorLoader';
import Header from '@/components/ui/Header';
import ServiceForm from './ServiceForm';

export default function ServiceFormScreen(): ReactNode {
  return (
    <EditorLoader
      route={serviceRoutes.get}
      header={<Header title="Edit service" parent="/admin/services" />}
    >
      {stored => <ServiceForm service={stored?.service} />}
    </EditorLoader>
  );
}
