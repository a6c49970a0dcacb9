import { useEffect, useId, type ReactNode } from 'react';
import { StyleSheet, View, type ModalProps } from 'react-native';
import { openLayer, useFeedback } from '@/store/feedback.store';
import Cover from './Cover';
import FeedbackHost from './FeedbackHost';

interface Props extends Pick<ModalProps, 'onDismiss' | 'children'> {
  visible: boolean;
  label: string;
  /** Also called by Android's back button and by Escape. */
  onClose: () => void;
}

/** A layer over the whole app. A phone draws it above all else, so it hosts toasts while open. */
export default function Overlay({
  visible,
  label,
  onClose,
  onDismiss,
  children,
}: Props): ReactNode {
  const layer = useId();
  const question = useFeedback(state => (visible ? state.question : null));
  useEffect(() => (visible ? openLayer(layer) : undefined), [visible, layer]);
  return (
    <Cover
      aria-label={label}
      visible={visible}
      onRequestClose={question ? () => question.answer(false) : onClose}
      onDismiss={onDismiss}
    >
      <View
        // Kept as a view of its own, or hiding it would rebuild the fields inside.
        collapsable={false}
        importantForAccessibility={question ? 'no-hide-descendants' : 'auto'}
        style={styles.content}
      >
        {children}
      </View>
      <FeedbackHost layer={layer} />
    </Cover>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
