import type { Service } from '@campus/contract/services';
import type { ReactNode } from 'react';
import Row, { type RowProps } from '@/components/ui/Row';
import { dueLabel, serviceLook, topicLabel } from './service-labels';

export default function ServiceRow({
  service,
  ...rest
}: { service: Service } & Partial<RowProps>): ReactNode {
  const { name, serviceTags, dueAt } = service;
  const facts = [serviceTags.map(topicLabel).join(', '), dueAt !== null && dueLabel(dueAt)];
  return (
    <Row
      {...serviceLook(service)}
      title={name}
      subtitle={facts.filter(Boolean).join(' · ')}
      {...rest}
    />
  );
}
