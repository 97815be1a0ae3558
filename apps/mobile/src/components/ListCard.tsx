import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { Card } from './Card';
import { Divider } from './Divider';

/** A card with a divider between its children. */
export function ListCard({ children }: PropsWithChildren): ReactElement {
  const rows = Children.toArray(children);
  return (
    <Card style={styles.card}>
      {rows.flatMap((row, index) => (index === 0 ? [row] : [<Divider key={index} />, row]))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
});
