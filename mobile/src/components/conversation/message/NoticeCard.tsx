import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import IconDisc from '@/components/ui/IconDisc';
import Text from '@/components/ui/Text';
import { shortDate } from '@/lib/time';
import type { TimelineEntry } from '@/services/messaging/types';
import { summaryOf } from '@/services/messaging/views/text';
import { colors, radius, shadows, sizes, space, tones } from '@/theme';
import LinkedText from './LinkedText';
import { isDeleted, type MessageHost } from './message-host';
import MessageImage from './MessageImage';
import MessageSurface from './MessageSurface';
import NoticeLink from './NoticeLink';
import Stamp from './Stamp';

interface Props {
  entry: TimelineEntry;
  host: MessageHost;
}

function pinNote({ pinned, kept, message }: TimelineEntry): string | undefined {
  if (pinned && message.pin) return `Pinned until ${shortDate(message.pin.until)}`;
  return kept ? 'Pinned for you' : undefined;
}

export default function NoticeCard({ entry, host }: Props): ReactNode {
  const { id, message } = entry;
  const openMenu = (): void => host.openMenu(id);
  const note = pinNote(entry);

  return (
    <View style={styles.card}>
      <MessageSurface entry={entry} onMenu={openMenu} style={styles.content}>
        {isDeleted(entry) ? (
          <Text variant="message" color={colors.muted} style={styles.deleted}>
            {summaryOf(message)}
          </Text>
        ) : (
          <>
            <View style={styles.head}>
              <IconDisc icon="megaphone" tone="amber" size={sizes.disc.small} />
              <View style={styles.titles}>
                <Text variant="label" weight="semibold">
                  {message.senderName}
                </Text>
                <View style={styles.facts}>
                  <Stamp entry={entry} color={colors.muted} />
                  {note && (
                    <Text variant="meta" color={tones.amber.text}>
                      {note}
                    </Text>
                  )}
                </View>
              </View>
            </View>
            {message.body !== '' && (
              <Text variant="message">
                <LinkedText text={message.body} linkColor={colors.brand} onLongPress={openMenu} />
              </Text>
            )}
            <MessageImage entry={entry} host={host} />
          </>
        )}
      </MessageSurface>
      {message.link && !isDeleted(entry) && <NoticeLink link={message.link} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, backgroundColor: colors.card, ...shadows.card },
  content: { padding: space.lg, gap: space.md, borderRadius: radius.card },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  // The corner is kept for the menu's button.
  titles: { flex: 1, paddingRight: space.xxl },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  deleted: { fontStyle: 'italic' },
});
