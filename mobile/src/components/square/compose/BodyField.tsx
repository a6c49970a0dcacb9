import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import Chip from '@/components/ui/Chip';
import ChipRow from '@/components/ui/ChipRow';
import Field from '@/components/ui/Field';
import { applyFormat, type Format, type Selection } from '@/lib/post-markup';
import { sizes, space } from '@/theme';

interface Props {
  value: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
}

const FORMATS: Record<Format, string> = {
  bold: 'Bold',
  italic: 'Italic',
  list: 'List',
  link: 'Link',
};

export default function BodyField({ value, error, onChangeText }: Props): ReactNode {
  const input = useRef<TextInput>(null);
  const selected = useRef<Selection>(undefined);
  // Set only by a format button: a selection that is always controlled fights the keyboard.
  const [placed, setPlaced] = useState<Selection>();

  function format(kind: Format): void {
    const { text, selection } = applyFormat(
      value,
      selected.current ?? { start: value.length, end: value.length },
      kind
    );
    onChangeText(text);
    selected.current = selection;
    setPlaced(selection);
    input.current?.focus();
  }

  return (
    <View style={styles.field}>
      <Field
        ref={input}
        multiline
        label="Text"
        value={value}
        error={error}
        selection={placed}
        onChangeText={text => {
          setPlaced(undefined);
          onChangeText(text);
        }}
        onSelectionChange={({ nativeEvent }) => {
          selected.current = nativeEvent.selection;
          setPlaced(undefined);
        }}
        style={styles.input}
      />
      <ChipRow wrap flush role="toolbar" aria-label="Formatting">
        {(Object.keys(FORMATS) as Format[]).map(kind => (
          <Chip key={kind} label={FORMATS[kind]} onPress={() => format(kind)} />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  input: { minHeight: sizes.field * 3 },
});
