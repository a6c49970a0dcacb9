import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import FeedbackHost from '@/components/ui/FeedbackHost';
import { colors, shadows, sizes } from '@/theme';
import GestureRoot from './GestureRoot';

/** Holds every screen: a centred column in a wide window, with toasts and questions above it. */
export default function AppFrame({ children }: { children: ReactNode }): ReactNode {
  return (
    <GestureRoot style={styles.window}>
      <StatusBar style="dark" />
      <View style={styles.column}>
        {children}
        <FeedbackHost />
      </View>
    </GestureRoot>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.sunken },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.column,
    backgroundColor: colors.page,
    ...shadows.card,
  },
});
