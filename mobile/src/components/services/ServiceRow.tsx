import { isDueSoon } from '@campus/contract/service-score';
import type { Service } from '@campus/contract/services';
import { useState, type ReactNode } from 'react';
import Row, { type RowProps } from '@/components/ui/Row';
import { dueLabel, topicLabel } from './service-labels';

export default function ServiceRow({
  service,
  ...rest
}: { service: Service } & Partial<RowProps>): ReactNode {
  const { name, serviceTags, dueAt } = service;
  const [now] = useState(Date.now);
  const urgent = isDueSoon(dueAt, now);
  const facts = [serviceTags.map(topicLabel).join(', '), dueAt !== null && dueLabel(dueAt)];
  return (
    <Row
      icon={urgent ? 'alarm' : 'grid'}
      tone={urgent ? 'amber' : 'brand'}
      title={name}
      subtitle={facts.filter(Boolean).join(' · ')}
      {...rest}
    />
  );
}
