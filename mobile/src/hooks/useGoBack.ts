import { useRouter, type Href } from 'expo-router';

/** Goes back or, on a screen that was opened from a link, to `parent`. */
export function useGoBack(parent: Href = '/'): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace(parent));
}
