import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { dismissToast, type Toast } from '@/store/feedback.store';
import { colors, radius, shadows, sizes, space, tones } from '@/theme';
import Button from './Button';
import IconButton from './IconButton';
import IconDisc from './IconDisc';
import SlideIn from './SlideIn';
import Text from './Text';

const LOOKS = {
  success: { tone: 'green', icon: 'checkmark' },
  info: { tone: 'blue', icon: 'information' },
  error: { tone: 'red', icon: 'alert' },
} as const;

interface Props {
  toast: Toast;
  style?: StyleProp<ViewStyle>;
}

export default function ToastCard({ toast, style }: Props): ReactNode {
  const { tone, icon } = LOOKS[toast.tone];
  const { action } = toast;
  return (
    <View style={[styles.lane, style]}>
      <SlideIn from={space.sm} style={[styles.card, { borderColor: tones[tone].fill }]}>
        <IconDisc icon={icon} tone={tone} size={sizes.disc.small} />
        <Text role="alert" variant="label" weight="semibold" style={styles.text}>
          {toast.text}
        </Text>
        {action && (
          <Button
            small
            variant="plain"
            label={action.label}
            onPress={() => {
              dismissToast();
              action.onPress();
            }}
          />
        )}
        <IconButton icon="close" label="Dismiss" variant="plain" onPress={dismissToast} />
      </SlideIn>
    </View>
  );
}

const styles = StyleSheet.create({
  lane: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: sizes.column,
    padding: space.xs,
    paddingLeft: space.md,
    borderRadius: radius.card,
    borderWidth: sizes.outline,
    backgroundColor: colors.card,
    ...shadows.hero,
  },
  text: { flex: 1, paddingLeft: space.md, paddingVertical: space.sm },
});
