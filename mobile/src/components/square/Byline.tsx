import type { PostSummary } from '@campus/contract/square';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Avatar from '@/components/ui/Avatar';
import IconDisc from '@/components/ui/IconDisc';
import Text from '@/components/ui/Text';
import { dateAndTime } from '@/lib/time';
import { sizes, space } from '@/theme';

interface Props {
  of: Pick<PostSummary, 'author' | 'createdAt'> & Partial<Pick<PostSummary, 'org' | 'publishedAt'>>;
}

/** Who wrote a post or a comment, and when. */
export default function Byline({ of: { author, org, createdAt, publishedAt } }: Props): ReactNode {
  const role = org ? 'Organisation' : author.role === 'staff' && 'Staff';
  return (
    <View style={styles.row}>
      {org ? (
        <IconDisc icon="business" tone="amber" size={sizes.avatar.small} />
      ) : (
        <Avatar name={author.displayName} url={author.avatarUrl} size={sizes.avatar.small} />
      )}
      <View style={styles.texts}>
        <Text variant="label" weight="semibold" numberOfLines={1}>
          {org?.name ?? author.displayName}
        </Text>
        <Text variant="meta">
          {[role, dateAndTime(publishedAt ?? createdAt)].filter(Boolean).join(' · ')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  texts: { flex: 1 },
});
