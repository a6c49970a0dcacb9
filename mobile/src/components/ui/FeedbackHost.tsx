import type { ReactNode } from 'react';
import { useFeedback } from '@/store/feedback.store';
import ConfirmDialog from './ConfirmDialog';
import ToastCard from './ToastCard';

/** Draws the current toast and question, if `layer` is the top one. The root has no `layer`. */
export default function FeedbackHost({ layer }: { layer?: string }): ReactNode {
  const { toast, question, layers } = useFeedback();
  if (layers.at(-1) !== layer) return null;
  return (
    <>
      {toast && <ToastCard toast={toast} />}
      {question && <ConfirmDialog {...question} />}
    </>
  );
}
