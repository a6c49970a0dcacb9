import type { ReactNode } from 'react';
import ActionSheet from '@/components/ui/ActionSheet';
import { useThread } from '@/hooks/useThread';
import MuteSheet from './MuteSheet';
import { actionsFor } from './row-actions';

export interface RowSheet {
  id: string;
  kind: 'menu' | 'mute';
}

interface Props {
  sheet: RowSheet;
  onChange: (sheet: RowSheet | null) => void;
}

/** The open sheet of one row. It follows the row live, and goes if the conversation does. */
export default function RowSheets({ sheet, onChange }: Props): ReactNode {
  const row = useThread(sheet.id)?.row;
  if (!row) return null;
  const close = (): void => onChange(null);
  if (sheet.kind === 'mute') return <MuteSheet visible conversation={row} onClose={close} />;
  const actions = actionsFor(row, id => onChange({ id, kind: 'mute' }));
  return <ActionSheet visible title={row.title} actions={actions} onClose={close} />;
}
