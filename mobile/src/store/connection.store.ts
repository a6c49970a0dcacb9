import { AppState } from 'react-native';
import { create } from 'zustand';
import { watchOnline } from '@/services/connection.service';

interface Connection {
  online: boolean;
  foreground: boolean;
}

export const useConnection = create<Connection>(() => ({
  online: true,
  foreground: AppState.currentState !== 'background',
}));

watchOnline(online => useConnection.setState({ online }));
AppState.addEventListener('change', state =>
  useConnection.setState({ foreground: state === 'active' })
);

/** Calls back when the network returns or the app comes to the front. Returns how to stop. */
export const onResume = (listener: () => void): (() => void) =>
  useConnection.subscribe((now, before) => {
    if ((now.online && !before.online) || (now.foreground && !before.foreground)) listener();
  });
