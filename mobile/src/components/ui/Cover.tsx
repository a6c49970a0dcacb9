import { useLayoutEffect, type ReactNode } from 'react';
import { Modal, type ModalProps } from 'react-native';
import { putKeyboardAway } from '@/lib/keyboard';

/** A see-through window over the whole screen, its system bars included. */
export default function Cover({ visible = true, ...rest }: ModalProps): ReactNode {
  // A keyboard that is already up would hide the bottom of it, and no event would say so.
  // As a layout effect, this comes before any field inside takes the focus.
  useLayoutEffect(() => {
    if (visible) putKeyboardAway();
  }, [visible]);
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent visible={visible} {...rest} />
  );
}
