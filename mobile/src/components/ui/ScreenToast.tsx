import { useFocusEffect } from 'expo-router';
import { useCallback, useId, type ReactNode } from 'react';
import { focusScreen, useFeedback } from '@/store/feedback.store';
import ToastCard from './ToastCard';

/** The toast, while this screen is in front. It takes room of its own, so it covers nothing. */
export default function ScreenToast(): ReactNode {
  const id = useId();
  useFocusEffect(useCallback(() => focusScreen(id), [id]));
  const toast = useFeedback(state =>
    state.screen === id && state.layers.length === 0 ? state.toast : null
  );
  return toast && <ToastCard toast={toast} />;
}
