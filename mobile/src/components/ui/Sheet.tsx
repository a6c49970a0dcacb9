import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, sizes, space } from '@/theme';
import FormScroll from './FormScroll';
import IconButton from './IconButton';
import Overlay from './Overlay';
import SlideIn from './SlideIn';
import Text from './Text';

interface Props {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Called on iOS once the sheet has left the screen. */
  onDismiss?: () => void;
  /** Stays in view under the body. */
  footer?: ReactNode;
  /** Turn it off around a list: the sheet then takes its full height and adds no padding. */
  scroll?: boolean;
  /** Leaves out the body's padding, for rows that bring their own. */
  flush?: boolean;
  children?: ReactNode;
}

const SLIDE_DISTANCE = 240;

export default function Sheet({
  visible,
  title,
  onClose,
  onDismiss,
  footer,
  scroll = true,
  flush,
  children,
}: Props): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay visible={visible} label={title} onClose={onClose} onDismiss={onDismiss}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottom}
        style={[styles.scrim, { paddingTop: top + sizes.touch }]}
      >
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <SlideIn
          from={SLIDE_DISTANCE}
          onAccessibilityEscape={onClose}
          style={[styles.sheet, !scroll && styles.fill, { paddingBottom: bottom }]}
        >
          <View style={styles.handle} />
          <View style={styles.head}>
            <Text role="heading" variant="header" numberOfLines={2} style={styles.fill}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" variant="plain" onPress={onClose} />
          </View>
          {scroll ? (
            <FormScroll contentContainerStyle={flush ? styles.flush : styles.body}>
              {children}
            </FormScroll>
          ) : (
            <View style={styles.fill}>{children}</View>
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </SlideIn>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  sheet: {
    width: '100%',
    maxWidth: sizes.column,
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  fill: { flex: 1 },
  handle: {
    alignSelf: 'center',
    width: sizes.disc.tile,
    height: sizes.edge,
    marginTop: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.lineStrong,
  },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.xl,
    paddingRight: space.sm,
    paddingVertical: space.xs,
    borderBottomWidth: sizes.line,
    borderBottomColor: colors.line,
  },
  body: { padding: space.xl, gap: space.lg },
  flush: { paddingHorizontal: space.xs, paddingVertical: space.sm },
  footer: { paddingHorizontal: space.xl, paddingVertical: space.md, gap: space.sm },
});
