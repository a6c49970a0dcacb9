import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import EmptyState from '@/components/ui/EmptyState';
import Header from '@/components/ui/Header';
import Screen from '@/components/ui/Screen';
import StatusPill from '@/components/ui/StatusPill';
import Text from '@/components/ui/Text';
import type { QueuedWrite } from '@/services/write-queue';
import { confirm, toast } from '@/store/feedback.store';
import { discardWrite, retryWrite, useWrites } from '@/store/writes.store';
import { colors, space } from '@/theme';

async function askToDiscard(queued: QueuedWrite): Promise<void> {
  const question = {
    title: 'Discard this change?',
    message: queued.label,
    action: 'Discard',
    destructive: true,
  };
  if (await confirm(question)) await discardWrite(queued);
}

async function copy(text: string): Promise<void> {
  await setStringAsync(text);
  toast('Copied');
}

/** Writes that are waiting for the network, or were refused after waiting. */
export default function UnsentScreen(): ReactNode {
  const writes = useWrites(state => state.writes);
  return (
    <Screen scroll header={<Header title="Unsent changes" parent="/me" />}>
      {writes.length === 0 && (
        <EmptyState
          icon="cloud-done"
          title="Nothing is waiting"
          message="Changes that you make offline wait here until they are sent."
        />
      )}
      {writes.map(queued => {
        const { id, label, text, failure } = queued;
        return (
          <Card key={id}>
            <View style={styles.row}>
              <Text variant="rowTitle" style={styles.label}>
                {label}
              </Text>
              <StatusPill
                tone={failure ? 'red' : 'yellow'}
                label={failure ? 'Not saved' : 'Waiting'}
              />
            </View>
            {failure ? <Text color={colors.red}>{failure}</Text> : null}
            {text ? <Text selectable>{text}</Text> : null}
            <View style={styles.row}>
              <Button small variant="tinted" label="Try again" onPress={() => retryWrite(queued)} />
              {text ? (
                <Button small variant="secondary" label="Copy text" onPress={() => copy(text)} />
              ) : null}
              <Button
                small
                variant="dangerTinted"
                label="Discard"
                onPress={() => askToDiscard(queued)}
              />
            </View>
          </Card>
        );
      })}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  label: { flex: 1 },
});
