import { SECOND } from '@campus/contract/time';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { dismissToast, useFeedback, type Toast } from '@/store/feedback.store';
import ConfirmDialog from './ConfirmDialog';
import Cover from './Cover';
import ToastCard from './ToastCard';

const STAYS_MS = { success: 3 * SECOND, info: 4 * SECOND, error: 6 * SECOND };

function useToastLifetime(toast: Toast | null): void {
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(dismissToast, STAYS_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);
}

/**
 * Draws the current question, and a toast that no screen draws, if `layer` is the top one. The root
 * has no `layer`.
 */
export default function FeedbackHost({ layer }: { layer?: string }): ReactNode {
  const { toast, question, layers, screen } = useFeedback();
  const { top } = useSafeAreaInsets();
  const isRoot = layer === undefined;
  // The root times it, so that a toast which moves between screens and layers is announced once.
  useToastLifetime(isRoot ? toast : null);
  if (layers.at(-1) !== layer) return null;
  // When a modal and one inside it close together, iOS leaves the outer one up, empty, and the app
  // takes no more touches. So on a phone a question shares its layer's modal.
  const sharesModal = !isRoot && Platform.OS !== 'web';
  return (
    <>
      {toast && !(isRoot && screen) && (
        <ToastCard toast={toast} style={[styles.aboveSheet, { top }]} />
      )}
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

const styles = StyleSheet.create({
  aboveSheet: { position: 'absolute', left: 0, right: 0, paddingVertical: 0 },
});
