import { responsibilityRoutes } from '@campus/contract/responsibility';
import type { ReactNode } from 'react';
import EditorLoader from '@/components/ui/EditorLoader';
import Header from '@/components/ui/Header';
import ItemForm from './ItemForm';

export default function ItemFormScreen(): ReactNode {
  return (
    <EditorLoader
      route={responsibilityRoutes.get}
      header={<Header title="Edit item" parent="/admin/responsibility" />}
    >
      {stored => <ItemForm item={stored?.item} />}
    </EditorLoader>
  );
}
