import type { GroupType } from '@campus/contract/conversations';
import { creatableTypes, groupRoutes, newGroup } from '@campus/contract/groups';
import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import Button from '@/components/ui/Button';
import ChoiceField from '@/components/ui/ChoiceField';
import Field from '@/components/ui/Field';
import FormError from '@/components/ui/FormError';
import Header from '@/components/ui/Header';
import Screen from '@/components/ui/Screen';
import { useForm } from '@/hooks/useForm';
import { useGoBack } from '@/hooks/useGoBack';
import { newId } from '@/lib/ids';
import { changeGroup } from '@/store/groups.store';
import { useProfile } from '@/store/session.store';
import ClassNameField from './ClassNameField';
import MemberChooser from './MemberChooser';
import { NOBODY, toAdditions } from './selection';

const TYPES: Record<GroupType, { label: string; hint: string }> = {
  course: { label: 'Course', hint: 'For the people who take or teach a course.' },
  class: { label: 'Class', hint: 'Follows the roster. Students cannot leave it or join by code.' },
  office: { label: 'Office', hint: 'For a department, an office or a working team.' },
  custom: { label: 'Custom', hint: 'For a project, a team, friends or anything else.' },
};

export default function NewGroupScreen(): ReactNode {
  const router = useRouter();
  const goBack = useGoBack();
  const types = creatableTypes(useProfile()?.role ?? 'student');
  const [id] = useState(newId);
  const form = useForm(
    newGroup,
    { type: 'course' as GroupType, name: '', selection: NOBODY },
    {
      draft: 'new-group',
      toInput: ({ type, name, selection }) => ({
        id,
        type,
        name,
        ...toAdditions(selection, type === 'class'),
      }),
    }
  );
  const { type, selection } = form.values;

  const create = form.submit(async body => {
    const result = await changeGroup(groupRoutes.create, { body }, `New group "${body.name}"`);
    if (result.queued) goBack();
    else router.replace(`/group/${result.reply.group.id}?view=created`);
  });

  return (
    <Screen
      scroll
      header={<Header title="New group" />}
      footer={
        <>
          <FormError message={form.formError} />
          <Button label="Create group" loading={form.submitting} onPress={create} />
        </>
      }
    >
      <ChoiceField
        label="Type"
        hint={TYPES[type].hint}
        error={form.errors.type}
        options={types.map(value => ({ value, label: TYPES[value].label }))}
        value={type}
        onChange={value => form.set('type', value)}
      />
      {type === 'class' ? (
        <ClassNameField {...form.field('name')} />
      ) : (
        <Field label="Group name" enterKeyHint="done" {...form.field('name')} />
      )}
      <MemberChooser
        isClass={type === 'class'}
        selection={selection}
        onChange={chosen => form.set('selection', chosen)}
      />
    </Screen>
  );
}
