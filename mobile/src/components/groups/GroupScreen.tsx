// Every page about one group. They share a route, which keeps the QR library in one web chunk.
import { groupRoutes, type Group } from '@campus/contract/groups';
import { useLocalSearchParams } from 'expo-router';
import { createElement, useEffect, useRef, type ComponentType, type ReactNode } from 'react';
import Header from '@/components/ui/Header';
import QueryView from '@/components/ui/QueryView';
import Screen from '@/components/ui/Screen';
import { useQuery, type Query } from '@/hooks/useQuery';
import { useThread } from '@/hooks/useThread';
import { GROUP_QUERIES } from '@/store/groups.store';
import { invalidate } from '@/store/query.store';
import AddMembersPage from './AddMembersPage';
import CreatedPage from './CreatedPage';
import HandOverPage from './HandOverPage';
import InfoPage from './InfoPage';
import JoinCodePage from './JoinCodePage';
import MembersPage from './MembersPage';
import PlacesPage from './PlacesPage';

const PAGES = new Map<string | undefined, ComponentType<{ group: Group }>>([
  ['created', CreatedPage],
  ['code', JoinCodePage],
  ['members', MembersPage],
  ['add', AddMembersPage],
  ['places', PlacesPage],
  ['hand-over', HandOverPage],
]);

/** The conversation is kept live, so a change to it says that the group's details are old. */
function useLiveGroup(id: string): Query<{ group: Group }> {
  const conversation = useThread(id)?.conversation;
  const state = [conversation?.title, conversation?.memberCount, conversation?.role].join();
  const shown = useRef(state);
  useEffect(() => {
    if (shown.current !== state) invalidate(...GROUP_QUERIES);
    shown.current = state;
  }, [state]);
  return useQuery(groupRoutes.info, { params: { id } });
}

export default function GroupScreen(): ReactNode {
  const { id, view } = useLocalSearchParams<{ id: string; view?: string }>();
  const query = useLiveGroup(id);
  const page = PAGES.get(view);
  if (page && query.data) return createElement(page, query.data);
  return (
    <Screen scroll header={<Header title="Group info" />}>
      <QueryView query={query}>{({ group }) => <InfoPage group={group} />}</QueryView>
    </Screen>
  );
}
