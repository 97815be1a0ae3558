import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, SectionHeading } from '../../components';
import { spacing } from '../../theme';

interface ListHeadingProps {
  title: string;
  count?: number;
  /** For a list with many sections. */
  isCompact?: boolean;
}

/** A section's heading row in a `CardList`. */
export function ListHeading({ title, count, isCompact = false }: ListHeadingProps): ReactElement {
  return (
    <View style={[styles.heading, isCompact && styles.compactHeading]}>
      <SectionHeading
        title={title}
        trailing={
          count !== undefined && (
            <AppText variant={isCompact ? 'label' : 'bodyStrong'} tone="neutral">
              {count}
            </AppText>
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.xs, paddingEnd: spacing.xs },
  compactHeading: { marginBottom: -spacing.xs },
});
