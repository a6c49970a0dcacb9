import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Form } from '@/hooks/useForm';
import { space } from '@/theme';
import Button from './Button';
import FormError from './FormError';

interface Props {
  form: Pick<Form<object, unknown>, 'errors' | 'formError' | 'submitting' | 'dirty' | 'reset'>;
  label: string;
  onSubmit: () => void;
}

/** The footer of a long form with a kept draft. It points to errors that have scrolled away. */
export default function FormActions({ form, label, onSubmit }: Props): ReactNode {
  const marked = Object.keys(form.errors).length > 0;
  return (
    <>
      <FormError message={form.formError ?? (marked ? 'Check the marked fields.' : undefined)} />
      <View style={styles.buttons}>
        {form.dirty && (
          <Button variant="secondary" label="Discard" onPress={form.reset} style={styles.button} />
        )}
        <Button label={label} loading={form.submitting} onPress={onSubmit} style={styles.button} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
});
