import { useEffect, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { putKeyboardAway } from '@/lib/keyboard';
import type { Question } from '@/store/feedback.store';
import { colors, radius, sizes, space } from '@/theme';
import Button from './Button';
import IconDisc from './IconDisc';
import Text from './Text';

export default function ConfirmDialog({
  title,
  message,
  action,
  destructive,
  answer,
}: Question & { answer: (agreed: boolean) => void }): ReactNode {
  useEffect(putKeyboardAway, []);
  return (
    <ScrollView
      accessibilityViewIsModal
      onAccessibilityEscape={() => answer(false)}
      style={styles.scrim}
      contentContainerStyle={styles.centre}
      keyboardShouldPersistTaps="handled"
    >
      <View style={styles.dialog}>
        <IconDisc
          icon={destructive ? 'warning' : 'help'}
          tone={destructive ? 'red' : 'brand'}
          size={sizes.disc.dialog}
        />
        <Text role="heading" variant="header" centered>
          {title}
        </Text>
        {message ? <Text centered>{message}</Text> : null}
        <View style={styles.buttons}>
          <Button
            small
            variant="secondary"
            label="Cancel"
            onPress={() => answer(false)}
            style={styles.button}
          />
          <Button
            small
            variant={destructive ? 'danger' : 'primary'}
            label={action}
            onPress={() => answer(true)}
            style={styles.button}
          />
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.xxl },
  dialog: {
    width: '100%',
    maxWidth: sizes.dialog,
    alignItems: 'center',
    gap: space.md,
    padding: space.xxl,
    borderRadius: radius.dialog,
    backgroundColor: colors.card,
  },
  buttons: { flexDirection: 'row', alignSelf: 'stretch', gap: space.md, marginTop: space.sm },
  button: { flex: 1 },
});
