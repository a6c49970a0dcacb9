import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Text from '@/components/ui/Text';
import type { TimelineEntry } from '@/services/messaging/types';
import { summaryOf } from '@/services/messaging/views/text';
import { colors, radius, shadows, space } from '@/theme';
import LinkedText from './LinkedText';
import { imageOf, isDeleted, type MessageHost } from './message-host';
import MessageImage from './MessageImage';
import MessageSurface from './MessageSurface';
import Stamp, { stampWidth } from './Stamp';

interface Props {
  entry: TimelineEntry;
  host: MessageHost;
}

const RIGHT_TO_LEFT = /[\u0590-\u08ff]/;
const PHOTO_BUBBLE_WIDTH = 264;

export default function Bubble({ entry, host }: Props): ReactNode {
  const { id, message, mine } = entry;
  const openMenu = (): void => host.openMenu(id);
  const shape = [styles.bubble, mine ? styles.right : styles.left];

  if (isDeleted(entry)) {
    return (
      <MessageSurface entry={entry} onMenu={openMenu} style={shape}>
        <Text variant="message" color={colors.muted} style={styles.deleted}>
          {summaryOf(message)}
        </Text>
      </MessageSurface>
    );
  }

  const hasImage = !!imageOf(entry);
  if (message.body === '') {
    return (
      <MessageSurface
        entry={entry}
        onMenu={openMenu}
        style={[shape, mine && styles.mine, styles.photo]}
      >
        <MessageImage entry={entry} host={host} />
        <Stamp entry={entry} color={colors.onBrand} style={styles.photoStamp} />
      </MessageSurface>
    );
  }

  // The stamp lies over unseen digits that end the text, so it shares the last line if it fits.
  const inline = !RIGHT_TO_LEFT.test(message.body);
  return (
    <MessageSurface
      entry={entry}
      onMenu={openMenu}
      style={[shape, mine && styles.mine, hasImage && styles.withImage]}
    >
      {hasImage && <MessageImage entry={entry} host={host} style={styles.image} />}
      <Text variant="message" color={mine ? colors.onBrand : colors.ink}>
        <LinkedText
          text={message.body}
          linkColor={mine ? colors.onBrand : colors.brand}
          onLongPress={openMenu}
        />
        {inline && (
          <Text aria-hidden variant="tab" style={styles.room}>
            {` ${'0'.repeat(stampWidth(entry) + 1)}`}
          </Text>
        )}
      </Text>
      <Stamp
        entry={entry}
        color={mine ? colors.teal[50] : colors.muted}
        style={inline ? styles.inlineStamp : styles.stamp}
      />
    </MessageSurface>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm + space.xxs,
    borderRadius: radius.control,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  left: { borderBottomLeftRadius: radius.tail },
  right: { borderBottomRightRadius: radius.tail },
  mine: { backgroundColor: colors.brand },
  withImage: { width: PHOTO_BUBBLE_WIDTH, paddingTop: space.xs },
  image: { marginHorizontal: -space.sm, marginBottom: space.sm },
  deleted: { fontStyle: 'italic' },
  room: { color: colors.clear, opacity: 0, userSelect: 'none', lineHeight: undefined },
  stamp: { alignSelf: 'flex-end' },
  inlineStamp: { position: 'absolute', right: space.md, bottom: space.md },
  photo: { width: PHOTO_BUBBLE_WIDTH, paddingHorizontal: space.xs, paddingVertical: space.xs },
  photoStamp: {
    position: 'absolute',
    right: space.md,
    bottom: space.md,
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderRadius: radius.pill,
    backgroundColor: colors.body,
    pointerEvents: 'none',
  },
});
