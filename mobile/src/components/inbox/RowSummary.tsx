import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import CountBadge from '@/components/ui/CountBadge';
import Icon from '@/components/ui/Icon';
import StatusPill from '@/components/ui/StatusPill';
import Text from '@/components/ui/Text';
import type { InboxRow } from '@/services/messaging/types';
import { colors, sizes, space } from '@/theme';
import { tagOf } from './conversation-look';
import { prefixOf } from './spoken';

interface Props {
  row: InboxRow;
  time: string;
  unread: boolean;
}

const LARGE_FONT_SCALE = 1.3;
/** With less room than this beside the time, the name gets the line to itself. */
const LEAST_NAME_WIDTH = 132;

/** A row's two lines: name, tag and time, then preview, marks and counts. */
export default function RowSummary({ row, time, unread }: Props): ReactNode {
  const { title, kind, preview, counts } = row;
  const largeText = useWindowDimensions().fontScale > LARGE_FONT_SCALE;
  const lines = largeText ? 2 : 1;
  const tag = tagOf(row);
  const prefix = prefixOf(preview);
  const needsAction = preview.kind === 'draft' || preview.kind === 'failed';
  const hasNoText = preview.kind === 'deleted' || preview.kind === 'empty';
  return (
    <View style={styles.summary}>
      <View style={[styles.line, styles.wrap]}>
        <View style={[styles.line, styles.name, largeText && styles.wrap]}>
          <Text
            variant="rowTitle"
            weight={unread ? 'bold' : 'medium'}
            numberOfLines={lines}
            style={styles.title}
          >
            {title}
          </Text>
          {tag && <StatusPill small label={tag} tone={kind === 'channel' ? 'amber' : 'brand'} />}
        </View>
        <Text variant="meta">{time}</Text>
      </View>
      <View style={styles.line}>
        {preview.kind === 'queued' && <Icon name="time-outline" {...MARK} />}
        {preview.kind === 'failed' && <Icon name="alert-circle" {...MARK} color={colors.red} />}
        <Text
          variant="preview"
          numberOfLines={lines}
          style={[styles.preview, hasNoText && styles.aside]}
        >
          {needsAction ? (
            <Text variant="preview" color={colors.red}>{`${prefix}: `}</Text>
          ) : (
            prefix && `${prefix}: `
          )}
          {preview.text}
        </Text>
        {row.pinned && <Icon name="tack" {...MARK} />}
        {row.muted && <Icon name="notifications-off" {...MARK} />}
        <CountBadge count={counts.red} />
        <CountBadge count={counts.grey} tone="grey" />
        <CountBadge count={counts.amber} tone="amber" />
      </View>
    </View>
  );
}

const MARK = { size: sizes.icon.small, color: colors.muted };

const styles = StyleSheet.create({
  summary: { flex: 1, gap: space.xxs },
  line: { flexDirection: 'row', alignItems: 'center', columnGap: space.xs + space.xxs },
  wrap: { flexWrap: 'wrap' },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: LEAST_NAME_WIDTH },
  title: { flexShrink: 1 },
  preview: { flex: 1 },
  aside: { fontStyle: 'italic' },
});
