import type { Profile } from '@campus/contract/accounts';
import { tagLabel } from '@campus/contract/people';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import ActionSheet from '@/components/ui/ActionSheet';
import Avatar from '@/components/ui/Avatar';
import Card from '@/components/ui/Card';
import IconDisc from '@/components/ui/IconDisc';
import StatusPill from '@/components/ui/StatusPill';
import Text from '@/components/ui/Text';
import Touchable from '@/components/ui/Touchable';
import { pickImages, type LocalImage } from '@/services/image.service';
import { toastError } from '@/store/feedback.store';
import { setAvatar } from '@/store/profile.store';
import { colors, radius, sizes, space } from '@/theme';

export default function ProfileCard({
  profile,
  email,
}: {
  profile: Profile;
  email: string;
}): ReactNode {
  const [choosing, setChoosing] = useState(false);
  const [saving, setSaving] = useState(false);

  async function save(image: LocalImage | null): Promise<void> {
    setSaving(true);
    await setAvatar(image).catch(toastError);
    setSaving(false);
  }

  const choose = (): Promise<void> =>
    pickImages(1).then(([image]) => image && save(image), toastError);

  return (
    <Card style={styles.card}>
      <Touchable aria-label="Change profile photo" onPress={() => setChoosing(true)}>
        <Avatar name={profile.displayName} url={profile.avatarUrl} size={sizes.avatar.huge} />
        <View style={styles.camera}>
          {saving ? (
            <ActivityIndicator aria-label="Saving" color={colors.brand} />
          ) : (
            <IconDisc icon="camera" size={sizes.disc.small} />
          )}
        </View>
      </Touchable>
      <Text variant="title" centered style={styles.line}>
        {profile.displayName}
      </Text>
      <Text centered style={styles.line}>
        {profile.school.name} · {profile.memberNo}
        {'\n'}
        {email}
      </Text>
      <View style={styles.tags}>
        {profile.tags.map(tag => (
          <StatusPill key={tag} label={tagLabel(tag)} />
        ))}
        {profile.isAdmin && <StatusPill tone="amber" label="School admin" />}
      </View>
      <ActionSheet
        visible={choosing}
        title="Profile photo"
        onClose={() => setChoosing(false)}
        actions={[
          { label: 'Choose a photo', icon: 'image', onPress: choose },
          !!profile.avatarUrl && {
            label: 'Remove photo',
            icon: 'trash',
            destructive: true,
            onPress: () => save(null),
          },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', padding: space.xxl, borderRadius: radius.dialog },
  camera: {
    position: 'absolute',
    right: -space.lg,
    bottom: -space.xs,
    padding: space.xxs,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  line: { alignSelf: 'stretch' },
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    alignSelf: 'stretch',
    gap: space.sm,
    marginTop: space.xs,
  },
});
