import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Card from './Card';

/** A card around one row of a list. The row brings the padding. */
export default function ListCard({ children }: { children: ReactNode }): ReactNode {
  return <Card style={styles.card}>{children}</Card>;
}

const styles = StyleSheet.create({ card: { padding: 0 } });
