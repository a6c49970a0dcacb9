import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import Touchable from '@/components/ui/Touchable';
import { listTime } from '@/lib/time';
import type { InboxRow } from '@/services/messaging/types';
import { colors, radius, shadows, sizes, space } from '@/theme';
import ConversationIcon from './ConversationIcon';
import { actionsFor } from './row-actions';
import type { RowSheet } from './RowSheets';
import RowSummary from './RowSummary';
import { spokenRow } from './spoken';
import SwipeRow from './SwipeRow';

interface Props {
  row: InboxRow;
  /** Any moment of the present day. Times become "Yesterday" when it changes. */
  today: number;
  onSheet: (sheet: RowSheet) => void;
}

function ConversationRow({ row, today, onSheet }: Props): ReactNode {
  const { id, kind, counts } = row;
  const time = listTime(row.activeAt, today);
  const unread = counts.red + counts.amber > 0;
  const actions = actionsFor(row, () => onSheet({ id, kind: 'mute' }));
  const openMenu = (): void => onSheet({ id, kind: 'menu' });
  const perform = ({ nativeEvent }: AccessibilityActionEvent): void =>
    actions.find(({ name }) => name === nativeEvent.actionName)?.onPress();

  return (
    <SwipeRow id={id} title={row.title} actions={actions} onMenu={openMenu}>
      {/* The card stays opaque while it is pressed, so that the actions never show through. */}
      <View style={styles.card}>
        <Touchable
          testID="conversation-row"
          aria-label={spokenRow(row, time)}
          accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
          onAccessibilityAction={perform}
          onPress={() => router.navigate(`/conversation/${id}`)}
          onLongPress={openMenu}
          style={[styles.row, unread && (kind === 'channel' ? styles.notices : styles.chat)]}
        >
          <ConversationIcon of={row} />
          <RowSummary row={row} time={time} unread={unread} />
        </Touchable>
      </View>
    </SwipeRow>
  );
}

export default memo(ConversationRow);

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, backgroundColor: colors.card, ...shadows.card },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.card,
    borderLeftWidth: sizes.edge,
    borderLeftColor: colors.clear,
  },
  notices: { borderLeftColor: colors.amber[500] },
  chat: { borderLeftColor: colors.brand },
});
