import { tagLabel } from '@campus/contract/people';
import { serviceRoutes } from '@campus/contract/services';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import Chip from '@/components/ui/Chip';
import ChipRow from '@/components/ui/ChipRow';
import Header from '@/components/ui/Header';
import IconDisc from '@/components/ui/IconDisc';
import QueryView from '@/components/ui/QueryView';
import Screen from '@/components/ui/Screen';
import StatusPill from '@/components/ui/StatusPill';
import Text from '@/components/ui/Text';
import { openWebLink } from '@/components/ui/web-links';
import { useQuery } from '@/hooks/useQuery';
import { toastError } from '@/store/feedback.store';
import { rateService } from '@/store/services.store';
import { dueLabel, serviceLook, topicLabel } from './service-labels';

const VERDICTS = [
  { useful: true, label: 'Useful', icon: 'thumbs-up' },
  { useful: false, label: 'Not useful', icon: 'thumbs-down' },
] as const;

export default function ServiceScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery(serviceRoutes.get, { params: { id } });
  const url = query.data?.service.url;
  return (
    <Screen
      scroll
      header={<Header title="Service" parent="/services" />}
      footer={
        url && (
          <Button role="link" icon="open-outline" label="Open" onPress={() => openWebLink(url)} />
        )
      }
    >
      <QueryView query={query}>
        {({ service }) => (
          <>
            <Card>
              <IconDisc square {...serviceLook(service)} />
              <Text role="heading" variant="title">
                {service.name}
              </Text>
              <ChipRow wrap flush>
                {service.dueAt !== null && (
                  <StatusPill tone="amber" icon="alarm" label={dueLabel(service.dueAt)} />
                )}
                {service.serviceTags.map(tag => (
                  <StatusPill key={tag} label={topicLabel(tag)} />
                ))}
              </ChipRow>
              {service.description ? (
                <Text selectable variant="message">
                  {service.description}
                </Text>
              ) : null}
              {service.targetTags.length > 0 && (
                <Text variant="preview">For {service.targetTags.map(tagLabel).join(', ')}</Text>
              )}
              <Text selectable variant="meta" numberOfLines={1}>
                {service.url}
              </Text>
            </Card>
            <Card>
              <Text variant="rowTitle">Is this useful to you?</Text>
              <ChipRow wrap flush>
                {VERDICTS.map(({ useful, ...look }) => (
                  <Chip
                    key={look.label}
                    {...look}
                    selected={service.useful === useful}
                    onPress={() =>
                      rateService(service, service.useful === useful ? null : useful).catch(
                        toastError
                      )
                    }
                  />
                ))}
              </ChipRow>
              <Text variant="meta">
                Your answer shapes your recommendations. The school sees only the totals.
              </Text>
            </Card>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
