import { useRef, type ReactNode, type SyntheticEvent } from 'react';
import { Platform, Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { clockTime } from '@/lib/time';
import type { TimelineEntry } from '@/services/messaging/types';
import { summaryOf } from '@/services/messaging/views/text';
import { opacity } from '@/theme';
import MenuButton from './MenuButton';
import { imageOf, isDeleted } from './message-host';
import { DELIVERY } from './Stamp';

interface Props {
  entry: TimelineEntry;
  onMenu: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

const MENU_ACTIONS = [{ name: 'activate' }, { name: 'longpress', label: 'Message options' }];
const LONG_PRESS_MS = 350;

function labelOf(entry: TimelineEntry): string {
  const { message, mine, delivery } = entry;
  const sender = mine && message.kind === 'chat' ? 'You' : message.senderName;
  return [
    `${sender}: ${message.body || summaryOf(message)}`,
    message.body && imageOf(entry) && 'Photo',
    clockTime(message.sentAt),
    (entry.pinned || entry.kept) && 'Pinned',
    mine && !isDeleted(entry) && DELIVERY[delivery].label,
  ]
    .filter(Boolean)
    .join(', ');
}

/** A bubble or card, whose menu opens by long press, right click, keyboard or screen reader. */
export default function MessageSurface({ entry, onMenu, style, children }: Props): ReactNode {
  // Noted beforehand, because on a Mac the right click itself selects the word under it.
  const hadSelection = useRef(false);
  function onPointerDown({ currentTarget }: SyntheticEvent): void {
    const selection = getSelection();
    hadSelection.current =
      selection?.isCollapsed === false && selection.containsNode(currentTarget, true);
  }

  function onContextMenu(event: SyntheticEvent): void {
    // The browser's own menu is the useful one on a link or on selected text.
    if ((event.target as Element).closest('a') || hadSelection.current) return;
    event.preventDefault();
    onMenu();
  }

  const hasMenu = !isDeleted(entry);
  const menuProps: object =
    Platform.OS === 'web'
      ? { onPointerDown, onContextMenu }
      : { accessibilityActions: MENU_ACTIONS, onAccessibilityAction: onMenu };
  return (
    <Pressable
      role="article"
      aria-label={labelOf(entry)}
      tabIndex={Platform.OS === 'web' ? -1 : undefined}
      delayLongPress={LONG_PRESS_MS}
      style={({ pressed }) => [style, styles.surface, pressed && hasMenu && styles.pressed]}
      {...(hasMenu && { ...menuProps, onLongPress: onMenu })}
    >
      {state => (
        <>
          {children}
          {hasMenu && Platform.OS === 'web' && (
            <MenuButton
              entry={entry}
              offered={'hovered' in state && !!state.hovered}
              onPress={onMenu}
            />
          )}
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  surface: { cursor: 'auto' },
  pressed: { opacity: opacity.pressed },
});
