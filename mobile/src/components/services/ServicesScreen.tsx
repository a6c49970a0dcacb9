import { serviceRoutes, type Service } from '@campus/contract/services';
import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import ListCard from '@/components/ui/ListCard';
import Chip from '@/components/ui/Chip';
import ChipRow from '@/components/ui/ChipRow';
import Header from '@/components/ui/Header';
import PagedList from '@/components/ui/PagedList';
import Screen from '@/components/ui/Screen';
import Section from '@/components/ui/Section';
import StaleBanner from '@/components/ui/StaleBanner';
import Text from '@/components/ui/Text';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useQuery } from '@/hooks/useQuery';
import { space } from '@/theme';
import { reasonsFor, topicLabel } from './service-labels';
import ServiceRow from './ServiceRow';

export default function ServicesScreen(): ReactNode {
  const router = useRouter();
  const [chosenTag, setTag] = useState<string>();
  const recommended = useQuery(serviceRoutes.recommended);
  const topics = useQuery(serviceRoutes.tags);
  const tags = topics.data?.tags ?? [];
  const tag = tags.find(one => one === chosenTag);
  const all = usePagedQuery(serviceRoutes.list, { query: { tag } });

  const open = ({ id }: Service): void => router.push(`/service/${id}`);
  async function refresh(): Promise<void> {
    await Promise.all([all.refresh(), recommended.refresh(), topics.refresh()]);
  }

  const header = !!recommended.data?.services.length && (
    <>
      <Section title="Recommended">
        {recommended.data.services.map(service => (
          <ServiceRow
            key={service.id}
            service={service}
            subtitle={reasonsFor(service)}
            onPress={() => open(service)}
          />
        ))}
      </Section>
      <Text role="heading" variant="overline" style={styles.heading}>
        All services
      </Text>
      {tags.length > 0 && (
        <ChipRow flush>
          {[undefined, ...tags].map(one => (
            <Chip
              key={one ?? ''}
              label={one ? topicLabel(one) : 'All'}
              selected={one === tag}
              onPress={() => setTag(one)}
            />
          ))}
        </ChipRow>
      )}
    </>
  );

  return (
    <Screen tab header={<Header large title="Services" />}>
      {!all.error && <StaleBanner query={recommended} />}
      <PagedList
        query={{ ...all, refresh }}
        gap={space.sm}
        header={header}
        renderItem={service => (
          <ListCard>
            <ServiceRow service={service} onPress={() => open(service)} />
          </ListCard>
        )}
        empty={{
          icon: 'grid',
          title: 'No services yet',
          message: 'Timetables, grades and applications appear here once your school adds them.',
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.xs, paddingTop: space.sm },
});
