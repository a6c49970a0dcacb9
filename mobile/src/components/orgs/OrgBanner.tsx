import type { Org } from '@campus/contract/orgs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import UploadImage from '@/components/ui/UploadImage';
import { radius } from '@/theme';

/** The top of a card: the account's picture, or a band of its colour. */
export default function OrgBanner({ org }: { org: Pick<Org, 'bannerUrl' | 'color'> }): ReactNode {
  const { bannerUrl, color } = org;
  return (
    <View style={[styles.band, !!bannerUrl && styles.tall, { backgroundColor: color }]}>
      {bannerUrl ? (
        <UploadImage quiet url={bannerUrl} label="Banner" style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    aspectRatio: 5,
    overflow: 'hidden',
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  tall: { aspectRatio: 3 },
});
