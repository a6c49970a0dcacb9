import type { ImageSource } from 'expo-image';
import { useEffect, useState } from 'react';
import { imageSource } from '@/services/image-source.service';
import { useConnection } from '@/store/connection.store';
import { useSession } from '@/store/session.store';

interface Loaded {
  source?: ImageSource;
  failed?: boolean;
}

/** An image that failed is tried again when the network returns. */
export function useImageSource(url: string): Loaded & { onError: () => void } {
  const token = useSession(state => state.token);
  const online = useConnection(state => state.online);
  const [loaded, setLoaded] = useState<Loaded & { url: string }>();

  useEffect(() => {
    if (!token) return;
    let wanted = true;
    imageSource(url, token).then(
      source => wanted && setLoaded({ url, source, failed: !source }),
      () => wanted && setLoaded({ url, failed: true })
    );
    return () => void (wanted = false);
  }, [url, token, online]);

  return { ...(loaded?.url === url && loaded), onError: () => setLoaded({ url, failed: true }) };
}
