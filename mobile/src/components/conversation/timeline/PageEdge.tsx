import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Button from '@/components/ui/Button';
import type { PageState } from '@/services/messaging/types';
import { colors, sizes } from '@/theme';

interface Props {
  side: 'earlier' | 'later';
  state: PageState;
  onRetry: () => unknown;
}

/** The end of what is loaded. It has one height in every state, so the rows beside it stay still. */
export default function PageEdge({ side, state, onRetry }: Props): ReactNode {
  return (
    <View style={styles.edge}>
      {state === 'loading' && (
        <ActivityIndicator aria-label={`Loading ${side} messages`} color={colors.brand} />
      )}
      {state === 'failed' && (
        <Button
          small
          variant="plain"
          icon="refresh"
          label={`Couldn't load ${side} messages. Retry`}
          onPress={() => onRetry()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  edge: { minHeight: sizes.touch, alignItems: 'center', justifyContent: 'center' },
});
