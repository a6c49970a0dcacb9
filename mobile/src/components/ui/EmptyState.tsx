import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, space, type Tone } from '@/theme';
import Button from './Button';
import type { IconName } from './Icon';
import IconDisc from './IconDisc';
import Text from './Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void; loading?: boolean };
  /** More buttons, under the first. */
  children?: ReactNode;
}

export default function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <View style={styles.state}>
      <IconDisc icon={icon} tone={tone} size={sizes.disc.hero} />
      <View style={styles.texts}>
        <Text variant="header" centered>
          {title}
        </Text>
        {message ? <Text centered>{message}</Text> : null}
      </View>
      {action && <Button {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.xxxl,
  },
  texts: { alignSelf: 'stretch', gap: space.sm, marginVertical: space.md },
});
