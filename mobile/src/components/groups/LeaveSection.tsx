import { groupRoutes, type Group } from '@campus/contract/groups';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import Row from '@/components/ui/Row';
import Section from '@/components/ui/Section';
import { confirm } from '@/store/feedback.store';
import { askAndChange } from './ask-and-change';

interface Props {
  group: Group;
  /** Someone else is in it who could own it. */
  hasOthers: boolean;
  onHandOver: () => void;
}

export default function LeaveSection({ group, hasOthers, onHandOver }: Props): ReactNode {
  const router = useRouter();
  const { id, name } = group;

  async function askToHandOver(): Promise<void> {
    const agreed = await confirm({
      title: 'Hand the group over first',
      message: 'A group needs an owner. Choose one, and then you can leave.',
      action: 'Choose',
    });
    if (agreed) onHandOver();
  }

  async function leave(): Promise<void> {
    const left = await askAndChange(
      groupRoutes.leave,
      { params: { id } },
      {
        title: `Leave ${name}?`,
        message: hasOthers
          ? 'The chat leaves your list and this device.'
          : 'You are its last member, so the group closes for good.',
        action: 'Leave',
        destructive: true,
        label: `Leaving "${name}"`,
        done: `You left ${name}.`,
      }
    );
    if (left) router.dismissTo('/');
  }

  return (
    <Section>
      <Row
        destructive
        icon="exit"
        title="Leave group"
        onPress={group.myRole === 'owner' && hasOthers ? askToHandOver : leave}
      />
    </Section>
  );
}
