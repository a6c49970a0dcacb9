import type { Recipient } from '@campus/contract/messages';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Avatar from '@/components/ui/Avatar';
import Text from '@/components/ui/Text';
import { colors, radius, sizes, space } from '@/theme';
import { momentOf } from './moment';

interface Props {
  person: Recipient;
  first: boolean;
  last: boolean;
}

function statusOf({ readAt, remindedAt }: Recipient): string {
  if (readAt !== null) return `Read ${momentOf(readAt)}`;
  return remindedAt === null ? 'Not read yet' : `Reminded ${momentOf(remindedAt)}`;
}

export default function RecipientRow({ person, first, last }: Props): ReactNode {
  return (
    <View accessible style={[styles.row, first ? styles.first : styles.next, last && styles.last]}>
      <Avatar name={person.displayName} url={person.avatarUrl} size={sizes.disc.tile} />
      <View style={styles.texts}>
        <Text variant="rowTitle" weight="medium" style={styles.name}>
          {person.displayName}
        </Text>
        <Text variant="meta">{statusOf(person)}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    backgroundColor: colors.card,
  },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  next: { borderTopWidth: sizes.line, borderTopColor: colors.sunken },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
  name: { flexGrow: 1, flexShrink: 1 },
});
