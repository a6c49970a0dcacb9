import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, sizes, space, tones, type Tone } from '@/theme';
import Icon, { type IconName } from './Icon';
import IconButton from './IconButton';
import Text from './Text';
import Touchable from './Touchable';

interface Props {
  text: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
  /** For a banner among cards. Without it, it is a strip from edge to edge. */
  rounded?: boolean;
}

export default function Banner({
  text,
  tone = 'brand',
  icon,
  action,
  onDismiss,
  rounded,
}: Props): ReactNode {
  const { fill, text: color } = tones[tone];
  return (
    <View style={[styles.banner, rounded && styles.rounded, { backgroundColor: fill }]}>
      {icon && <Icon name={icon} color={color} />}
      <Text
        role={tone === 'red' ? 'alert' : 'status'}
        aria-live="polite"
        variant="preview"
        weight="medium"
        color={color}
        style={styles.text}
      >
        {text}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="preview" weight="bold" color={color}>
            {action.label}
          </Text>
        </Touchable>
      )}
      {onDismiss && (
        <IconButton
          icon="close"
          label="Dismiss"
          variant="plain"
          color={color}
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
  },
  rounded: { borderRadius: radius.control, paddingHorizontal: space.md },
  text: { flex: 1, paddingVertical: space.md },
  action: {
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    maxWidth: '45%',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
