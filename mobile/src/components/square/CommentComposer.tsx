import { newComment, type Post } from '@campus/contract/square';
import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import Chip from '@/components/ui/Chip';
import ChipRow from '@/components/ui/ChipRow';
import FormError from '@/components/ui/FormError';
import IconButton from '@/components/ui/IconButton';
import { useForm } from '@/hooks/useForm';
import { newId } from '@/lib/ids';
import { addComment } from '@/store/square.store';
import { colors, radius, sizes, space, typography } from '@/theme';

export default function CommentComposer({ post }: { post: Post }): ReactNode {
  const form = useForm(
    newComment.omit({ id: true }),
    { body: '', isAnswer: false },
    { draft: `comment:${post.id}` }
  );
  const { body, isAnswer } = form.values;
  const label = isAnswer ? 'Answer' : 'Comment';
  const send = form.submit(async comment => {
    await addComment(post.id, { ...comment, id: newId() });
    form.reset();
  });
  return (
    <>
      <FormError message={form.errors.body ?? form.formError} />
      {post.isQuestion && (
        <ChipRow flush>
          <Chip
            icon="checkmark-circle"
            label="This is an answer"
            selected={isAnswer}
            onPress={() => form.set('isAnswer', !isAnswer)}
          />
        </ChipRow>
      )}
      <View style={styles.row}>
        <TextInput
          multiline
          aria-label={label}
          placeholder={label}
          placeholderTextColor={colors.muted}
          value={body}
          readOnly={form.submitting}
          onChangeText={text => form.set('body', text)}
          style={styles.input}
        />
        <IconButton
          icon="send"
          label="Send"
          variant="primary"
          disabled={!body.trim() || form.submitting}
          onPress={send}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touch,
    maxHeight: sizes.field * 2,
    padding: space.md,
    borderRadius: radius.control,
    borderWidth: sizes.line,
    borderColor: colors.line,
    backgroundColor: colors.page,
  },
});
