import { groupRoutes, type Group } from '@campus/contract/groups';
import type { ReactNode } from 'react';
import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import Screen from '@/components/ui/Screen';
import { useAction } from '@/hooks/useAction';
import { askAndChange } from './ask-and-change';
import JoinCodeCard from './JoinCodeCard';
import PageHeader from './PageHeader';

export default function JoinCodePage({ group }: { group: Group }): ReactNode {
  const { busy, run } = useAction();
  const replace = (): Promise<boolean> =>
    askAndChange(
      groupRoutes.replaceCode,
      { params: { id: group.id } },
      {
        title: 'Replace the join code?',
        message: 'The present QR code and link stop working. Members stay in the group.',
        action: 'Replace',
        destructive: true,
        label: `New join code for "${group.name}"`,
        done: 'The code has been replaced.',
      }
    );

  return (
    <Screen scroll header={<PageHeader group={group} title="Join QR code" />}>
      {group.joinUrl ? (
        <JoinCodeCard name={group.name} url={group.joinUrl} />
      ) : (
        <EmptyState icon="qr-code" title="This group has no join code" />
      )}
      {group.can.replaceCode && (
        <Button
          variant="plain"
          label="Replace the code"
          loading={busy}
          onPress={() => run(replace)}
        />
      )}
    </Screen>
  );
}
