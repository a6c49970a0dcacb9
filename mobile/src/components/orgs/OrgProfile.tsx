import type { Org } from '@campus/contract/orgs';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import ListCard from '@/components/ui/ListCard';
import Icon from '@/components/ui/Icon';
import { openWebLink } from '@/components/ui/web-links';
import Row from '@/components/ui/Row';
import Section from '@/components/ui/Section';
import Text from '@/components/ui/Text';
import { plural } from '@/lib/plural';
import { colors, radius, sizes, space } from '@/theme';
import FollowButton from './FollowButton';
import { ORG_KIND_LABELS } from './org-labels';
import OrgBanner from './OrgBanner';
import OrgDisc from './OrgDisc';

/** An account's branding, its follow button and its menu. */
export default function OrgProfile({ org }: { org: Org }): ReactNode {
  const router = useRouter();
  return (
    <>
      <ListCard>
        <OrgBanner org={org} />
        <View style={styles.body}>
          <View style={styles.ring}>
            <OrgDisc org={org} size={sizes.avatar.large} />
          </View>
          <Text variant="title">{org.name}</Text>
          <Text variant="preview">
            {ORG_KIND_LABELS[org.kind].one} · {plural(org.followers, 'follower')}
          </Text>
          {org.intro ? <Text selectable>{org.intro}</Text> : null}
          <FollowButton org={org} />
        </View>
      </ListCard>
      {(org.following || org.menuLinks.length > 0) && (
        <Section>
          {org.following && (
            <Row
              icon="megaphone"
              tone="amber"
              title="Notices"
              onPress={() => router.push(`/conversation/${org.id}`)}
            />
          )}
          {org.menuLinks.map(({ label, url }, index) => (
            <Row
              key={index}
              role="link"
              icon="link"
              title={label}
              trailing={<Icon name="open-outline" color={colors.muted} />}
              onPress={() => openWebLink(url)}
            />
          ))}
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.lg },
  ring: {
    alignSelf: 'flex-start',
    marginTop: -(sizes.avatar.large / 2 + space.md),
    padding: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
});
