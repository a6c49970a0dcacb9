import { SECOND } from '@campus/contract/time';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { dismissToast, type Toast } from '@/store/feedback.store';
import { colors, radius, shadows, sizes, space, tones } from '@/theme';
import Button from './Button';
import IconButton from './IconButton';
import IconDisc from './IconDisc';
import SlideIn from './SlideIn';
import Text from './Text';

const LOOKS = {
  success: { tone: 'green', icon: 'checkmark', staysMs: 3 * SECOND },
  info: { tone: 'blue', icon: 'information', staysMs: 4 * SECOND },
  error: { tone: 'red', icon: 'alert', staysMs: 6 * SECOND },
} as const;

export default function ToastCard({ toast }: { toast: Toast }): ReactNode {
  const { top } = useSafeAreaInsets();
  const { tone, icon, staysMs } = LOOKS[toast.tone];
  const { action } = toast;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(dismissToast, staysMs);
    return () => clearTimeout(timer);
  }, [toast, staysMs]);

  return (
    // Under the header, so that Back and the header's actions stay within reach.
    <View style={[styles.lane, { top: top + sizes.touch + space.xl }]}>
      <SlideIn from={-space.lg} style={[styles.card, { borderColor: tones[tone].fill }]}>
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
    position: 'absolute',
    left: space.md,
    right: space.md,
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
