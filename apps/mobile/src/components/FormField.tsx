import { useContext, useEffect, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { InvalidFieldsContext } from './invalidFields';

export interface FormFieldProps {
  label: string;
  /** Shown opposite the label, as in "Optional" or "2 of 10". */
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

export function FormField({
  label,
  hint,
  error,
  style,
  isLabelHidden = false,
  children,
}: PropsWithChildren<FormFieldProps & { isLabelHidden?: boolean }>): ReactElement {
  const viewRef = useRef<View>(null);
  const invalidFields = useContext(InvalidFieldsContext);

  useEffect(() => {
    const view = viewRef.current;
    if (!view || error === undefined) return;
    invalidFields?.set(view, `${label}: ${error}`);
    return () => {
      invalidFields?.delete(view);
    };
  }, [invalidFields, label, error]);

  return (
    <View ref={viewRef} collapsable={false} style={[styles.field, style]}>
      {!isLabelHidden && (
        <View style={styles.labelRow}>
          <AppText variant="captionStrong" tone="neutral" style={styles.label}>
            {label}
          </AppText>
          {hint !== undefined && (
            <AppText variant="caption" tone="neutral">
              {hint}
            </AppText>
          )}
        </View>
      )}
      {children}
      {error !== undefined && (
        <AppText role="alert" variant="caption" tone="danger">
          {error}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelRow: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  label: { flex: 1 },
});
