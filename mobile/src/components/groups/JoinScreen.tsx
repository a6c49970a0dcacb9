import { groupRoutes } from '@campus/contract/groups';
import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import Header from '@/components/ui/Header';
import QueryView from '@/components/ui/QueryView';
import Screen from '@/components/ui/Screen';
import Text from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useGoBack } from '@/hooks/useGoBack';
import { useQuery } from '@/hooks/useQuery';
import { changeGroup, fetchConversation } from '@/store/groups.store';
import GroupCard from './GroupCard';

const REFUSED_STATUSES = [403, 404, 422];

/** Shows the group behind a code. Nothing is joined until the button is pressed. */
export default function JoinScreen(): ReactNode {
  const { code } = useLocalSearchParams<{ code: string }>();
  const router = useRouter();
  const goBack = useGoBack();
  const params = { code };
  const preview = useQuery(groupRoutes.preview, { params });
  const { data, error } = preview;
  const { busy, run } = useAction();

  async function enter(): Promise<void> {
    if (!data) return;
    const { id, name } = data.group;
    if (!data.isMember) {
      const { queued } = await changeGroup(groupRoutes.join, { params }, `Joining "${name}"`);
      if (queued) return goBack();
    }
    await fetchConversation(id);
    router.replace(`/conversation/${id}`);
  }

  return (
    <Screen
      scroll
      header={<Header title="Join a group" />}
      footer={
        data && (
          <Button
            label={data.isMember ? 'Open chat' : 'Join group'}
            loading={busy}
            onPress={() => run(enter)}
          />
        )
      }
    >
      {error && REFUSED_STATUSES.includes(error.status) ? (
        <EmptyState
          tone="red"
          icon="qr-code"
          title="This code doesn't work"
          message={error.message}
          action={{ label: 'Scan another code', onPress: () => router.replace('/scan') }}
        />
      ) : (
        <QueryView query={preview}>
          {({ group, isMember }) => (
            <>
              <GroupCard group={group}>
                {group.ownerName && <Text centered>Run by {group.ownerName}</Text>}
              </GroupCard>
              <Text centered>
                {isMember
                  ? 'You are in this group already.'
                  : 'Its members will see your name, and you can read its earlier messages.'}
              </Text>
            </>
          )}
        </QueryView>
      )}
    </Screen>
  );
}
