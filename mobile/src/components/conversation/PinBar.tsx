import type { Message } from '@campus/contract/messages';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Icon from '@/components/ui/Icon';
import Text from '@/components/ui/Text';
import Touchable from '@/components/ui/Touchable';
import { summaryOf } from '@/services/messaging/views/text';
import { colors, sizes, space, tones } from '@/theme';

interface Props {
  message: Message;
  onJump: (seq: number) => unknown;
}

function PinBar({ message, onJump }: Props): ReactNode {
  const text = summaryOf(message);
  return (
    <Touchable
      aria-label={`Pinned: ${text}`}
      onPress={() => onJump(message.seq)}
      style={styles.bar}
    >
      <Icon name="tack" size={sizes.icon.small} color={tones.amber.icon} />
      <Text variant="preview" color={colors.ink} numberOfLines={1} style={styles.text}>
        {text}
      </Text>
      <Icon name="chevron-forward" size={sizes.icon.small} color={tones.amber.icon} />
    </Touchable>
  );
}

export default memo(PinBar);

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: sizes.touch,
    paddingHorizontal: space.lg,
    backgroundColor: tones.amber.fill,
  },
  text: { flex: 1 },
});
