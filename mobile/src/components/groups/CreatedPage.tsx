import type { Group } from '@campus/contract/groups';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import Banner from '@/components/ui/Banner';
import Button from '@/components/ui/Button';
import Header from '@/components/ui/Header';
import Screen from '@/components/ui/Screen';
import Text from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { plural } from '@/lib/plural';
import { fetchConversation } from '@/store/groups.store';
import { describeGroup } from './group-labels';
import GroupCard from './GroupCard';
import JoinCodeCard from './JoinCodeCard';

/** The last step of New group. */
export default function CreatedPage({ group }: { group: Group }): ReactNode {
  const { id, name, type, memberCount, placeCount, joinUrl } = group;
  const router = useRouter();
  const { busy, run } = useAction();
  async function open(): Promise<void> {
    await fetchConversation(id);
    router.replace(`/conversation/${id}`);
  }

  return (
    <Screen
      scroll
      header={<Header title="Group created" subtitle={describeGroup(type, memberCount)} />}
      footer={<Button label="Open chat" loading={busy} onPress={() => run(open)} />}
    >
      {joinUrl ? (
        <JoinCodeCard name={name} url={joinUrl} />
      ) : (
        <GroupCard group={group}>
          <Text centered>Its members come from the roster, so it has no join code.</Text>
        </GroupCard>
      )}
      {placeCount > 0 && (
        <Banner
          rounded
          icon="hourglass"
          text={`${plural(placeCount, 'person has', 'people have')} not verified yet, and will join when they do.`}
        />
      )}
    </Screen>
  );
}
