import { MAX_BODY_LENGTH } from '@campus/contract/messages';
import { memo, useRef, type ReactNode } from 'react';
import { ActivityIndicator, Platform, StyleSheet, View, type TextInput } from 'react-native';
import Chip from '@/components/ui/Chip';
import IconButton from '@/components/ui/IconButton';
import Text from '@/components/ui/Text';
import UploadImage from '@/components/ui/UploadImage';
import { colors, radius, sizes, space } from '@/theme';
import MessageField from './MessageField';
import NoticeOptions from './NoticeOptions';
import { useComposition } from './useComposition';

interface Props {
  conversationId: string;
  /** In a channel, what is written goes to every follower as a notice. */
  notice: boolean;
  canTrack: boolean;
  onSent: () => void;
}

const COUNT_FROM = MAX_BODY_LENGTH - 200;
const figure = (count: number): string => count.toLocaleString('en');

function Composer({ conversationId, notice, canTrack, onSent }: Props): ReactNode {
  const { draft, change, picking, pickImage, removeImage, ...composing } =
    useComposition(conversationId);
  const input = useRef<TextInput>(null);

  // The field has no maximum of its own, which would cut pasted text short without a word.
  const { length } = draft.text.trim();
  const excess = length - MAX_BODY_LENGTH;
  const ready = (length > 0 || !!draft.imageUri) && excess <= 0;
  const error =
    excess > 0
      ? `A message can have at most ${figure(MAX_BODY_LENGTH)} characters. Remove ${figure(excess)}.`
      : composing.error;

  async function send(): Promise<void> {
    if (!ready) return;
    if (Platform.OS === 'web') input.current?.focus();
    if (await composing.send(canTrack && draft.tracked)) onSent();
  }

  return (
    <View style={[styles.composer, (canTrack || notice) && styles.withOptions]}>
      <View style={styles.options}>
        {canTrack && (
          <Chip
            label="Track reading"
            icon={draft.tracked ? 'eye' : 'eye-outline'}
            selected={draft.tracked}
            onPress={() => change({ tracked: !draft.tracked })}
          />
        )}
        {notice && (
          <NoticeOptions
            conversationId={conversationId}
            pinUntil={draft.pinUntil}
            onPinChange={pinUntil => change({ pinUntil })}
          />
        )}
      </View>
      {draft.imageUri && (
        <View style={styles.attachment}>
          <UploadImage url={draft.imageUri} label="Image to send" style={styles.thumbnail} />
          <IconButton icon="close" label="Remove image" onPress={removeImage} />
        </View>
      )}
      {error && (
        <Text role="alert" variant="meta" color={colors.red} style={styles.note}>
          {error}
        </Text>
      )}
      {!error && length >= COUNT_FROM && (
        <Text variant="meta" style={styles.note}>
          {figure(length)} / {figure(MAX_BODY_LENGTH)}
        </Text>
      )}
      <View style={styles.row}>
        <View>
          <IconButton
            icon="image"
            label="Add image"
            variant="tinted"
            color={picking ? colors.clear : undefined}
            onPress={pickImage}
          />
          {picking && <ActivityIndicator aria-hidden color={colors.brand} style={styles.busy} />}
        </View>
        <MessageField
          input={input}
          label={notice ? 'Notice' : 'Message'}
          value={draft.text}
          invalid={excess > 0}
          onChange={text => change({ text })}
          onSubmit={send}
        />
        <IconButton
          icon="send"
          label={notice ? 'Send notice' : 'Send'}
          variant="primary"
          disabled={!ready}
          onPress={send}
        />
      </View>
    </View>
  );
}

export default memo(Composer);

const styles = StyleSheet.create({
  composer: { padding: space.md },
  withOptions: { paddingTop: space.xs },
  options: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  attachment: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingBottom: space.sm,
  },
  thumbnail: { width: sizes.disc.dialog, height: sizes.disc.dialog, borderRadius: radius.small },
  note: { paddingBottom: space.xs },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  busy: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
