import type { OrgSummary } from '@campus/contract/orgs';
import type { ReactNode } from 'react';
import Row, { type RowProps } from '@/components/ui/Row';
import { plural } from '@/lib/plural';
import { ORG_ROLE_LABELS } from './org-labels';
import OrgDisc from './OrgDisc';

export default function OrgRow({
  org,
  ...rest
}: { org: OrgSummary } & Partial<RowProps>): ReactNode {
  const relation = org.myRole ? ORG_ROLE_LABELS[org.myRole].name : org.following && 'Following';
  return (
    <Row
      title={org.name}
      subtitle={[plural(org.followers, 'follower'), relation].filter(Boolean).join(' · ')}
      leading={<OrgDisc org={org} />}
      {...rest}
    />
  );
}
