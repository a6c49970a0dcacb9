import { resourceRoutes, type Resource } from '@campus/contract/resources';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Card from '@/components/ui/Card';
import Icon from '@/components/ui/Icon';
import PagedList from '@/components/ui/PagedList';
import Row from '@/components/ui/Row';
import { openWebLink } from '@/components/ui/web-links';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { shortDate } from '@/lib/time';
import { colors, space } from '@/theme';

interface Props {
  header?: ReactNode;
  /** A control beside each resource. */
  actionFor?: (resource: Resource) => ReactNode;
}

export default function ResourceList({ header, actionFor }: Props): ReactNode {
  const resources = usePagedQuery(resourceRoutes.list);
  return (
    <PagedList
      query={resources}
      header={header}
      gap={space.sm}
      renderItem={resource => (
        <Card style={styles.card}>
          <Row
            role="link"
            icon="globe"
            tone="blue"
            title={resource.title}
            subtitle={`${resource.source} · ${shortDate(resource.publishedAt)}`}
            trailing={actionFor ? null : <Icon name="open-outline" color={colors.muted} />}
            onPress={() => openWebLink(resource.url)}
            style={styles.row}
          />
          {actionFor?.(resource)}
        </Card>
      )}
      empty={{
        icon: 'globe',
        title: 'No external resources yet',
        message: 'Links from outside bodies appear here once your school adds them.',
      }}
    />
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0 },
  row: { flex: 1 },
});
