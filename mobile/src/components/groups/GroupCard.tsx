import type { GroupSummary } from '@campus/contract/groups';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GROUP_ICONS } from '@/components/inbox/conversation-look';
import Card from '@/components/ui/Card';
import IconDisc from '@/components/ui/IconDisc';
import Text from '@/components/ui/Text';
import { radius, sizes, space } from '@/theme';
import { describeGroup } from './group-labels';

interface Props {
  group: GroupSummary;
  children?: ReactNode;
}

export default function GroupCard({ group, children }: Props): ReactNode {
  return (
    <Card style={styles.card}>
      <IconDisc icon={GROUP_ICONS[group.type]} size={sizes.disc.dialog} />
      <Text variant="title" centered style={styles.name}>
        {group.name}
      </Text>
      <Text centered>{describeGroup(group.type, group.memberCount)}</Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', padding: space.xl, borderRadius: radius.dialog },
  name: { alignSelf: 'stretch' },
});
