import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGoBack } from '@/hooks/useGoBack';
import { colors, shadows, sizes, space } from '@/theme';
import IconButton from './IconButton';
import Text from './Text';

interface Props {
  title: string;
  subtitle?: string;
  /** A tab's title, with no back button. */
  large?: boolean;
  /** Where Back leads when there is no history. Messages by default. */
  parent?: Href;
  /** In place of going back. */
  onBack?: () => void;
  actions?: ReactNode;
  /** Chips or a search field, under the title. They bring their own side padding. */
  children?: ReactNode;
}

export default function Header({
  title,
  subtitle,
  large,
  parent,
  onBack,
  actions,
  children,
}: Props): ReactNode {
  const { top } = useSafeAreaInsets();
  const goBack = useGoBack(parent);
  return (
    <View style={[styles.header, { paddingTop: top + space.sm }]}>
      <View style={styles.row}>
        {!large && <IconButton icon="chevron-back" label="Back" onPress={onBack ?? goBack} />}
        <View style={styles.titles}>
          <Text
            role="heading"
            variant={large ? 'pageTitle' : 'header'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.5}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="meta" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions ? <View style={styles.actions}>{actions}</View> : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    backgroundColor: colors.card,
    paddingBottom: space.sm,
    gap: space.sm,
    zIndex: 1,
    ...shadows.card,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: sizes.touch,
    paddingHorizontal: space.lg,
  },
  titles: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
