import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Card from '@/components/ui/Card';
import Screen from '@/components/ui/Screen';
import Text from '@/components/ui/Text';
import { radius, shadows, sizes, space } from '@/theme';

interface Props {
  title: string;
  intro: string;
  children: ReactNode;
}

/** The frame of every screen before Messages. */
export default function AuthCard({ title, intro, children }: Props): ReactNode {
  return (
    <Screen scroll>
      <View style={styles.brand}>
        <Image source={require('../../../assets/logo.png')} alt="" style={styles.logo} />
        <Text variant="header" weight="bold">
          {Constants.expoConfig?.name}
        </Text>
      </View>
      <Card style={styles.card}>
        <View style={styles.heading}>
          <Text role="heading" variant="title" centered>
            {title}
          </Text>
          <Text centered>{intro}</Text>
        </View>
        {children}
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: space.sm, paddingTop: space.lg },
  logo: { width: sizes.disc.dialog, height: sizes.disc.dialog },
  card: { gap: space.md, paddingVertical: space.xxl, borderRadius: radius.sheet, ...shadows.hero },
  heading: { gap: space.xs, marginBottom: space.sm },
});
