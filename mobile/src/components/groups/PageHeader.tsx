import type { Group } from '@campus/contract/groups';
import type { ReactNode } from 'react';
import Header from '@/components/ui/Header';

/** The header of a page under Group info. */
export default function PageHeader({ group, title }: { group: Group; title: string }): ReactNode {
  return <Header title={title} subtitle={group.name} parent={`/group/${group.id}`} />;
}
