import type { Tally } from '@campus/contract/roster';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Icon from '@/components/ui/Icon';
import Row from '@/components/ui/Row';
import Text from '@/components/ui/Text';
import { colors, space } from '@/theme';

interface Props {
  /** Follows the count, as in "3 added". */
  label: string;
  tally: Tally;
  startsOpen?: boolean;
}

/** A count that opens to show who or what is counted. */
export default function TallyRow({ label, tally, startsOpen = false }: Props): ReactNode {
  const [open, setOpen] = useState(startsOpen);
  const { count, examples } = tally;
  const title = `${count.toLocaleString('en')} ${label}`;
  if (!examples.length) return <Row title={title} />;
  return (
    <>
      <Row
        title={title}
        aria-expanded={open}
        trailing={<Icon name={open ? 'chevron-up' : 'chevron-down'} color={colors.muted} />}
        onPress={() => setOpen(!open)}
      />
      {open && (
        <View style={styles.examples}>
          {examples.map(example => (
            <Text key={example}>{example}</Text>
          ))}
          {count > examples.length && (
            <Text variant="meta">And {(count - examples.length).toLocaleString('en')} more</Text>
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  examples: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.lg },
});
