import { Redirect, useUnstableGlobalHref, type Href } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useSession } from '@/store/session.store';

type Standing = 'signedOut' | 'unverified' | 'member';

const HOMES = { signedOut: '/sign-in', unverified: '/verify', member: '/' } as const;

/** A member's page that was opened before signing in. */
let wanted: Href | undefined;

const useStanding = (): Standing =>
  useSession(({ account }) => {
    if (!account) return 'signedOut';
    return account.status === 'verified' ? 'member' : 'unverified';
  });

/** Shows its children to people of one standing, and sends the others where they belong. */
export default function Guard({
  only,
  children,
}: {
  only: Standing;
  children: ReactNode;
}): ReactNode {
  const standing = useStanding();
  const href = useUnstableGlobalHref();
  useState(() => {
    if (only === 'member') wanted = standing === 'member' ? undefined : href;
  });
  if (standing === only) return children;
  return <Redirect withAnchor href={(standing === 'member' && wanted) || HOMES[standing]} />;
}
