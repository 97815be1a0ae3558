import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components';
import { spacing } from '../../../theme';

/** Names the report that a form changes, and says what the change does. */
export function EditHeading({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <View style={styles.heading}>
      <AppText variant="heading">{title}</AppText>
      <AppText variant="caption" tone="neutral">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xxs, marginBottom: spacing.xs },
});
