import { orgRoutes } from '@campus/contract/orgs';
import type { ReactNode } from 'react';
import EditorLoader from '@/components/ui/EditorLoader';
import Header from '@/components/ui/Header';
import CharterForm from './CharterForm';

export default function CharterScreen(): ReactNode {
  return (
    <EditorLoader
      route={orgRoutes.get}
      header={<Header title="Account" parent="/admin/organisations" />}
    >
      {stored => <CharterForm org={stored?.org} />}
    </EditorLoader>
  );
}
