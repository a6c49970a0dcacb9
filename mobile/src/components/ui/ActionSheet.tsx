import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { toastError } from '@/store/feedback.store';
import type { IconName } from './Icon';
import Row from './Row';
import Sheet from './Sheet';

export interface SheetAction {
  label: string;
  description?: string;
  icon?: IconName;
  destructive?: boolean;
  disabled?: boolean;
  onPress: () => unknown;
}

interface Props {
  visible: boolean;
  title: string;
  /** Falsy entries are skipped, so an action can be written `allowed && { … }`. */
  actions: (SheetAction | false | null | undefined)[];
  onClose: () => void;
}

/** A menu. It closes itself and then runs the chosen action, whose failure becomes a toast. */
export default function ActionSheet({ visible, title, actions, onClose }: Props): ReactNode {
  // iOS refuses to open a dialog or a picker while this sheet is still leaving.
  const [waiting, setWaiting] = useState<SheetAction>();

  function run(action: SheetAction): void {
    setWaiting(undefined);
    onClose();
    Promise.resolve(action.onPress()).catch(toastError);
  }

  return (
    <Sheet
      flush
      visible={visible && !waiting}
      title={title}
      onClose={onClose}
      onDismiss={() => waiting && run(waiting)}
    >
      {actions
        .filter(action => !!action)
        .map(action => (
          <Row
            key={action.label}
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            destructive={action.destructive}
            disabled={action.disabled}
            trailing={null}
            onPress={() => (Platform.OS === 'ios' ? setWaiting(action) : run(action))}
          />
        ))}
    </Sheet>
  );
}
