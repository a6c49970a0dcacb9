import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { Platform, Share, StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import Text from '@/components/ui/Text';
import { toast } from '@/store/feedback.store';
import { colors, radius, space } from '@/theme';

const LARGEST_QR = 240;
const SIDE_ROOM = 4 * space.lg;

export default function JoinCodeCard({ name, url }: { name: string; url: string }): ReactNode {
  const size = Math.min(LARGEST_QR, useWindowDimensions().width - SIDE_ROOM);
  const canShare = Platform.OS !== 'web' || 'share' in navigator;

  async function copy(): Promise<void> {
    const copied = await setStringAsync(url).catch(() => false);
    if (copied) toast('Link copied.');
    else toast('The link could not be copied. Select it and copy it yourself.', 'error');
  }
  // A browser reports closing its share dialog as a failure.
  const share = (): Promise<unknown> =>
    Share.share({ message: `Join "${name}": ${url}` }).catch(() => undefined);

  return (
    <Card style={styles.card}>
      <Text variant="title" centered>
        {name}
      </Text>
      <View accessible role="img" aria-label={`QR code to join ${name}`} style={styles.code}>
        <QRCode value={url} size={size} color={colors.ink} quietZone={space.lg} />
      </View>
      <Text centered>Anyone at your school can scan this code, or open the link, to join.</Text>
      <Text selectable variant="meta" centered>
        {url}
      </Text>
      <View style={styles.buttons}>
        <Button
          variant="tinted"
          icon="copy"
          label="Copy link"
          style={styles.button}
          onPress={copy}
        />
        {canShare && (
          <Button
            variant="tinted"
            icon="share-social"
            label="Share"
            style={styles.button}
            onPress={share}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, borderRadius: radius.dialog },
  code: { alignSelf: 'center' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  button: { flexGrow: 1 },
});
