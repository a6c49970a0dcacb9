import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '@/components/ui/Button';
import Text from '@/components/ui/Text';
import type { TimelineEntry } from '@/services/messaging/types';
import { messaging } from '@/store/messaging.store';
import { colors, space } from '@/theme';
import { askToDiscard } from './removal';

export default function SendFailure({ entry }: { entry: TimelineEntry }): ReactNode {
  return (
    <View style={styles.failure}>
      <Text role="alert" variant="preview" color={colors.red} style={styles.reason}>
        {entry.failure}
      </Text>
      <View style={styles.buttons}>
        <Button small variant="secondary" label="Discard" onPress={() => askToDiscard(entry.id)} />
        <Button small variant="tinted" label="Retry" onPress={() => messaging().retry(entry.id)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { alignSelf: 'stretch', gap: space.xs, paddingVertical: space.xs },
  reason: { textAlign: 'right' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.sm },
});
