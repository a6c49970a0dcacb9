import type { Message } from '@campus/contract/messages';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Icon from '@/components/ui/Icon';
import Text from '@/components/ui/Text';
import Touchable from '@/components/ui/Touchable';
import { radius, sizes, space, tones } from '@/theme';

interface Props {
  messageId: string;
  receipts: NonNullable<Message['receipts']>;
}

/** A tracked message's read/total, which leads to Read detail. */
export default function ReceiptPill({ messageId, receipts: { read, total } }: Props): ReactNode {
  const router = useRouter();
  const { fill, text } = read === total ? tones.green : tones.brand;
  const label = `${read}/${total} read`;
  return (
    <Touchable
      aria-label={`${label}, open Read detail`}
      onPress={() => router.push(`/read-detail/${messageId}`)}
      style={styles.target}
    >
      <View style={[styles.pill, { backgroundColor: fill }]}>
        <Icon
          name={read === total ? 'checkmark-done' : 'eye'}
          size={sizes.icon.small}
          color={text}
        />
        <Text variant="tag" color={text}>
          {label}
        </Text>
        <Icon name="chevron-forward" size={sizes.icon.tiny} color={text} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touch, justifyContent: 'center', borderRadius: radius.pill },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
});
