// A link such as /join/CODE that was opened while signed out is followed after signing in.
import { useLinkingURL } from 'expo-linking';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { routeOfLink } from '@/lib/links';
import { useSession } from '@/store/session.store';

const NOT_WORTH_KEEPING = /^\/(sign-in|create-account|reset-password|verify)?(\?|$)/;

let heldRoute: string | undefined;

export function useHoldLink(): void {
  const url = useLinkingURL();
  const ready = useSession(state => state.ready);
  useEffect(() => {
    if (!ready || !url || useSession.getState().account?.status === 'verified') return;
    const route = routeOfLink(url);
    if (!NOT_WORTH_KEEPING.test(route)) heldRoute = route;
  }, [url, ready]);
}

export function useFollowHeldLink(): void {
  useEffect(() => {
    if (heldRoute) router.navigate(heldRoute);
    heldRoute = undefined;
  }, []);
}
