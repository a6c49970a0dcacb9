// Toasts and confirmations, callable from anywhere.
import { create } from 'zustand';
import { messageOf } from '@/lib/api-error';

type ToastTone = 'success' | 'info' | 'error';

export interface Toast {
  text: string;
  tone: ToastTone;
  action?: { label: string; onPress: () => void };
}

export interface Question {
  title: string;
  message?: string;
  /** The label of the button that agrees, such as "Delete". */
  action: string;
  destructive?: boolean;
}

interface Feedback {
  toast: Toast | null;
  question: (Question & { answer: (agreed: boolean) => void }) | null;
  /** The open sheets and viewers, lowest first. Feedback is drawn in the top one. */
  layers: string[];
  /** The screen in front, which draws the toast while no layer is open. */
  screen: string | null;
}

export const useFeedback = create<Feedback>(() => ({
  toast: null,
  question: null,
  layers: [],
  screen: null,
}));

export const toast = (text: string, tone: ToastTone = 'success', action?: Toast['action']): void =>
  useFeedback.setState({ toast: { text, tone, action } });

export const toastError = (error: unknown): void => toast(messageOf(error), 'error');

export const dismissToast = (): void => useFeedback.setState({ toast: null });

export function confirm(question: Question): Promise<boolean> {
  useFeedback.getState().question?.answer(false);
  return new Promise(resolve => {
    const answer = (agreed: boolean): void => {
      useFeedback.setState({ question: null });
      resolve(agreed);
    };
    useFeedback.setState({ question: { ...question, answer } });
  });
}

/** Returns how to say that the screen has left the front. */
export function focusScreen(id: string): () => void {
  useFeedback.setState({ screen: id });
  return () => useFeedback.setState(({ screen }) => ({ screen: screen === id ? null : screen }));
}

/** Returns how to close the layer. */
export function openLayer(id: string): () => void {
  useFeedback.setState(({ layers }) => ({ layers: [...layers, id] }));
  return () => useFeedback.setState(({ layers }) => ({ layers: layers.filter(it => it !== id) }));
}
