import type { MessageLink } from '@campus/contract/messages';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Icon from '@/components/ui/Icon';
import Text from '@/components/ui/Text';
import Touchable from '@/components/ui/Touchable';
import { colors, sizes, space } from '@/theme';

const LABELS = { post: 'Read the post', service: 'View the service' };

export default function NoticeLink({ link: { kind, id } }: { link: MessageLink }): ReactNode {
  const router = useRouter();
  if (kind === 'unknown') return null;
  return (
    <Touchable onPress={() => router.push(`/${kind}/${id}`)} style={styles.link}>
      <Text variant="label" weight="semibold" color={colors.brand} style={styles.label}>
        {LABELS[kind]}
      </Text>
      <Icon name="chevron-forward" size={sizes.icon.small} color={colors.brand} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touch,
    paddingHorizontal: space.lg,
    borderTopWidth: sizes.line,
    borderTopColor: colors.sunken,
  },
  label: { flex: 1 },
});
