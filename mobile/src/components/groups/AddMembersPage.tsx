import { additions, groupRoutes, type Group } from '@campus/contract/groups';
import type { ReactNode } from 'react';
import Button from '@/components/ui/Button';
import FormError from '@/components/ui/FormError';
import Screen from '@/components/ui/Screen';
import { useForm } from '@/hooks/useForm';
import { useGoBack } from '@/hooks/useGoBack';
import { plural } from '@/lib/plural';
import { toast } from '@/store/feedback.store';
import { changeGroup } from '@/store/groups.store';
import MemberChooser from './MemberChooser';
import PageHeader from './PageHeader';
import { NOBODY, toAdditions } from './selection';

function outcome({ joined, placesHeld }: { joined: number; placesHeld: number }): string {
  const parts = [
    joined > 0 && `${plural(joined, 'person', 'people')} added.`,
    placesHeld > 0 && `${plural(placesHeld, 'person', 'people')} will join once verified.`,
  ];
  return parts.filter(Boolean).join(' ') || 'They were in the group already.';
}

export default function AddMembersPage({ group }: { group: Group }): ReactNode {
  const { id, name } = group;
  const isClass = group.type === 'class';
  const goBack = useGoBack(`/group/${id}`);
  const form = useForm(
    additions,
    { selection: NOBODY },
    { draft: `add-members:${id}`, toInput: ({ selection }) => toAdditions(selection, isClass) }
  );
  const { selection } = form.values;
  const chosen = Object.values(toAdditions(selection, isClass)).some(list => list.length > 0);

  const add = form.submit(async body => {
    const input = { params: { id }, body };
    const result = await changeGroup(groupRoutes.addMembers, input, `Adding to "${name}"`);
    if (!result.queued) toast(outcome(result.reply));
    goBack();
  });

  return (
    <Screen
      scroll
      header={<PageHeader group={group} title="Add members" />}
      footer={
        <>
          <FormError message={form.formError} />
          <Button label="Add to group" disabled={!chosen} loading={form.submitting} onPress={add} />
        </>
      }
    >
      <MemberChooser
        isClass={isClass}
        selection={selection}
        onChange={next => form.set('selection', next)}
      />
    </Screen>
  );
}
