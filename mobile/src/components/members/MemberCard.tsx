import type { AccountStatus } from '@campus/contract/accounts';
import type { RosterEntry } from '@campus/contract/admin';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Card from '@/components/ui/Card';
import StatusPill from '@/components/ui/StatusPill';
import Text from '@/components/ui/Text';
import { space, type Tone } from '@/theme';

interface Props {
  entry: RosterEntry;
  onPress: () => void;
}

export const STATUS_LABELS: Record<AccountStatus, string> = {
  pending: 'Not verified',
  verified: 'Verified',
  suspended: 'Suspended',
};
const STATUS_TONES: Record<AccountStatus, Tone> = {
  pending: 'grey',
  verified: 'green',
  suspended: 'red',
};

export default function MemberCard({ entry, onPress }: Props): ReactNode {
  const { realName, memberNo, email, role, classes, status, isAdmin } = entry;
  return (
    <Card style={styles.card} onPress={onPress}>
      <View style={styles.head}>
        <Text variant="rowTitle" style={styles.name}>
          {realName}
        </Text>
        {isAdmin && <StatusPill small tone="blue" label="Admin" />}
        <StatusPill small tone={STATUS_TONES[status]} label={STATUS_LABELS[status]} />
      </View>
      <Text variant="preview" numberOfLines={2}>
        {[memberNo, role === 'staff' ? 'Staff' : 'Student', ...classes].join(' · ')}
      </Text>
      <Text variant="meta">{email}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs },
  head: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
  name: { flexGrow: 1, flexShrink: 1 },
});
