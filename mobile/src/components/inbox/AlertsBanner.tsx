import { memo, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Banner from '@/components/ui/Banner';
import { useAlertPermission } from '@/hooks/useAlertPermission';
import { storagePrefix } from '@/lib/storage-keys';
import { readStored, store } from '@/services/storage.service';
import { toastError } from '@/store/feedback.store';
import { useSession } from '@/store/session.store';
import { space } from '@/theme';

function textFor(denied: boolean, canFix: boolean): string {
  if (!denied) return 'Get an alert when a notice arrives.';
  return canFix
    ? 'Notifications are off, so you may miss a notice.'
    : "Notifications are blocked. Allow them in your browser's settings for this site.";
}

/** Asks for notifications, or says that they were denied. Each stays away once it is dismissed. */
function AlertsBanner(): ReactNode {
  const { status, canFix, fix } = useAlertPermission();
  const accountId = useSession(state => state.account?.id ?? '');
  const key = `${storagePrefix(accountId, 'kept')}alerts-banner`;
  const [dismissedStatus, setDismissedStatus] = useState<string | null>();
  useEffect(() => void readStored<string>(key).then(setDismissedStatus), [key]);

  if (status !== 'denied' && status !== 'undetermined') return null;
  if (dismissedStatus === undefined || dismissedStatus === status) return null;
  return (
    <View style={styles.place}>
      <Banner
        rounded
        icon={status === 'denied' ? 'notifications-off' : 'notifications'}
        text={textFor(status === 'denied', canFix)}
        action={canFix ? { label: 'Turn on', onPress: () => fix().catch(toastError) } : undefined}
        onDismiss={() => {
          setDismissedStatus(status);
          store(key, status).catch(toastError);
        }}
      />
    </View>
  );
}

export default memo(AlertsBanner);

const styles = StyleSheet.create({
  place: { marginBottom: space.sm },
});
