import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, SectionHeading } from '../../components';
import { spacing } from '../../theme';

export function ListHeading({ title, count }: { title: string; count?: number }): ReactElement {
  return (
    <View style={styles.heading}>
      <SectionHeading
        title={title}
        trailing={
          count !== undefined && (
            <AppText variant="label" tone="neutral">
              {count}
            </AppText>
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.xs, paddingEnd: spacing.xs, marginBottom: -spacing.xs },
});
