import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useBottomInset } from '../hooks/useBottomInset';
import { createThemedStyles, spacing } from '../theme';
import { findFirstInvalidField, InvalidFieldsContext, type InvalidFields } from './invalidFields';
import { ScreenFooter } from './ScreenFooter';

interface FormScreenProps {
  header: ReactNode;
  /** The main action, pinned above the keyboard and the home indicator. */
  footer: ReactElement;
  /** Each increase scrolls to the first `FormField` that has an error, and announces the error. */
  submitCount: number;
  children: ReactNode;
}

/** Keeps the focused input's error message visible above the footer. */
const FOCUSED_INPUT_MARGIN = 48;

export function FormScreen({
  header,
  footer,
  submitCount,
  children,
}: FormScreenProps): ReactElement {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const [invalidFields] = useState<InvalidFields>(() => new Map());

  useEffect(() => {
    if (submitCount === 0 || !contentRef.current) return;
    void findFirstInvalidField(invalidFields, contentRef.current).then((field) => {
      if (!field) return;
      scrollViewRef.current?.scrollTo({ y: Math.max(field.top - spacing.lg, 0) });
      AccessibilityInfo.announceForAccessibility(field.message);
    });
  }, [submitCount, invalidFields]);

  return (
    <View style={styles.screen}>
      {header}
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight - bottomInset + FOCUSED_INPUT_MARGIN}
        keyboardShouldPersistTaps="handled"
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <InvalidFieldsContext value={invalidFields}>{children}</InvalidFieldsContext>
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: bottomInset }}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        <ScreenFooter>{footer}</ScreenFooter>
      </KeyboardStickyView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  content: { gap: spacing.md, padding: spacing.lg },
}));
