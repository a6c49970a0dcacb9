import type { Route, RouteInput, RouteReply } from '@campus/contract/http';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useQuery } from '@/hooks/useQuery';
import QueryView from './QueryView';
import Screen from './Screen';

interface Props<R extends Route> {
  /** Reads one thing by its id. */
  route: R;
  /** Shown while that is loading or has failed. */
  header: ReactNode;
  children: (stored: RouteReply<R> | undefined) => ReactNode;
}

/** Loads what the address names for a form screen. The id `new` opens the form empty. */
export default function EditorLoader<R extends Route>({
  route,
  header,
  children,
}: Props<R>): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const enabled = id !== 'new';
  const query = useQuery(route, { params: { id } } as RouteInput<R>, { enabled });
  if (!enabled || query.data) return children(query.data);
  return (
    <Screen header={header}>
      <QueryView query={query}>{children}</QueryView>
    </Screen>
  );
}
