import { useCallback, useEffect, useState } from 'react';
import type { AlertPermission } from '@/services/alerts/push-gateway';
import { fixPermission, readPermission } from '@/services/alerts/tray.service';
import { useConnection } from '@/store/connection.store';

/** Reads as granted until it is known, so that no banner flashes by. */
export function useAlertPermission(): AlertPermission & { fix: () => Promise<void> } {
  const [permission, setPermission] = useState<AlertPermission>({
    status: 'granted',
    canFix: false,
  });
  // The member may have changed it in the system's settings while away.
  const foreground = useConnection(state => state.foreground);
  useEffect(() => void readPermission().then(setPermission), [foreground]);

  const fix = useCallback(async () => {
    await fixPermission();
    setPermission(await readPermission());
  }, []);
  return { ...permission, fix };
}
