// Runs the messaging engine, with its alerts, for as long as a verified member is signed in.
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Profile } from '@campus/contract/accounts';
import { newId } from '@/lib/ids';
import { SERVER_URL } from '@/lib/server-url';
import { raiseAlerts } from '@/services/alerts/alerts';
import { createLocalPushGateway } from '@/services/alerts/push-gateway';
import { tray } from '@/services/alerts/tray.service';
import { call } from '@/services/api';
import { forgetShownImages } from '@/services/image-source.service';
import { discardImage, uploadImage } from '@/services/image.service';
import { Engine } from '@/services/messaging/engine';
import { INITIAL_STATE } from '@/services/messaging/initial-state';
import type { EnginePorts } from '@/services/messaging/ports';
import { openChatSocket } from '@/services/messaging/socket-io';
import { systemClock } from '@/services/messaging/timers';
import type { Viewer } from '@/services/messaging/types';
import { useConnection } from './connection.store';
import { toast } from './feedback.store';
import { useMessagingStore } from './messaging.store';
import {
  expireSession,
  onSession,
  refreshAccount,
  useSession,
  type MemberSession,
} from './session.store';

export const pushGateway = createLocalPushGateway(tray);

const portsFor = (token: string): EnginePorts => ({
  storage: AsyncStorage,
  transport: { call, openSocket: () => openChatSocket(SERVER_URL, token) },
  clock: systemClock,
  newId,
  images: {
    upload: uri => uploadImage({ uri }),
    remove: uri => discardImage({ uri }),
    // The image cache cannot drop a single entry.
    evict: () => void forgetShownImages(),
  },
  listener: {
    onRefusal: message => toast(message, 'error'),
    onUnauthorised: () => void expireSession(token),
    onAccountChanged: () => void refreshAccount(),
  },
});

const viewerOf = (id: string, { displayName, role, isAdmin }: Profile): Viewer => ({
  id,
  displayName,
  role,
  isAdmin,
});

/** Returns how to stop it. */
function run({ accountId, token }: MemberSession, initial: Profile): () => Promise<void> {
  let profile = initial;
  const engine = new Engine(viewerOf(accountId, profile), portsFor(token));
  const followDevice = (): void => {
    const { online, foreground } = useConnection.getState();
    engine.setNetwork(online);
    engine.setForeground(foreground);
  };
  followDevice();
  const cleanups = [
    engine.publisher.subscribe(state => useMessagingStore.setState(state)),
    raiseAlerts(engine, pushGateway, () => profile.notifications),
    useConnection.subscribe(followDevice),
    useSession.subscribe(({ account }) => {
      if (account?.id !== accountId || !account.profile) return;
      profile = account.profile;
      engine.viewer = viewerOf(accountId, profile);
    }),
  ];
  useMessagingStore.setState({ session: engine });

  return () => {
    for (const cleanup of cleanups) cleanup();
    useMessagingStore.setState({ ...INITIAL_STATE, session: null });
    return engine.stop();
  };
}

let following = false;

/** From the first call on, the engine starts and stops with each session. */
export function followSessions(): void {
  if (following) return;
  following = true;
  let stop: (() => Promise<void>) | undefined;
  onSession({
    start(session) {
      const profile = useSession.getState().account?.profile;
      stop = profile ? run(session, profile) : undefined;
    },
    end: () => stop?.(),
    unsent: () => useMessagingStore.getState().unsentCount,
  });
}
