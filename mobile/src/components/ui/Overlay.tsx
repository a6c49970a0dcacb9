import { useEffect, useId, type ReactNode } from 'react';
import { Modal, type ModalProps } from 'react-native';
import { openLayer } from '@/store/feedback.store';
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
  useEffect(() => (visible ? openLayer(layer) : undefined), [visible, layer]);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      visible={visible}
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      {children}
      <FeedbackHost layer={layer} />
    </Modal>
  );
}
