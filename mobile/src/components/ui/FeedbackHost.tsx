import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useFeedback } from '@/store/feedback.store';
import ConfirmDialog from './ConfirmDialog';
import Cover from './Cover';
import ToastCard from './ToastCard';

/** Draws the current toast and question, if `layer` is the top one. The root has no `layer`. */
export default function FeedbackHost({ layer }: { layer?: string }): ReactNode {
  const { toast, question, layers } = useFeedback();
  if (layers.at(-1) !== layer) return null;
  // When a modal and one inside it close together, iOS leaves the outer one up, empty, and the app
  // takes no more touches. So on a phone a question shares its layer's modal.
  const sharesModal = layer !== undefined && Platform.OS !== 'web';
  return (
    <>
      {toast && <ToastCard toast={toast} />}
      {question &&
        (sharesModal ? (
          <ConfirmDialog {...question} />
        ) : (
          <Cover aria-label={question.title} onRequestClose={() => question.answer(false)}>
            <ConfirmDialog {...question} />
          </Cover>
        ))}
    </>
  );
}
