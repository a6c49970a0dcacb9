import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, space } from '@/theme';
import FailedWritesBanner from './FailedWritesBanner';
import FormScroll from './FormScroll';
import OfflineBanner from './OfflineBanner';
import ScreenToast from './ScreenToast';

interface Props {
  header?: ReactNode;
  /** A white bar that stays above the keyboard and the home bar. */
  footer?: ReactNode;
  /** The footer brings its own padding. */
  bareFooter?: boolean;
  /** Scrolls, with a gutter and a gap between children. Leave it off around a list. */
  scroll?: boolean;
  /** The screen sits above the tab bar, which keeps clear of the home bar for it. */
  tab?: boolean;
  /** Turn it off where the screen reports the connection itself. */
  offlineBanner?: boolean;
  children?: ReactNode;
}

export default function Screen({
  header,
  footer,
  bareFooter,
  scroll,
  tab,
  offlineBanner = true,
  children,
}: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const bottom = tab ? 0 : insets.bottom;
  return (
    // Android draws edge to edge and no longer resizes the window, so it needs the padding too.
    // The keyboard covers the home bar, so the space kept for that is taken off.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.screen}>
      {header ?? <View style={{ height: insets.top }} />}
      {offlineBanner && <OfflineBanner />}
      {tab && <FailedWritesBanner />}
      {scroll ? (
        <FormScroll contentContainerStyle={styles.scrolled}>{children}</FormScroll>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      <ScreenToast />
      <View style={[{ paddingBottom: bottom }, !!footer && styles.bar]}>
        {footer ? <View style={!bareFooter && styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
  scrolled: { flexGrow: 1, padding: space.lg, gap: space.lg },
  bar: { backgroundColor: colors.card, borderTopWidth: sizes.line, borderTopColor: colors.line },
  footer: { paddingHorizontal: space.lg, paddingVertical: space.md, gap: space.sm },
});
