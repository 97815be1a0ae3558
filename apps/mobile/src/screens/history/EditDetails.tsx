import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components';
import { createThemedStyles, spacing } from '../../theme';
import type { ChangeDescription } from './historyItems';

/** After a longer old value, the new one starts its own line. */
const MAX_INLINE_LENGTH = 24;

function ChangeLine({ prefix, label, oldText, newText }: ChangeDescription): ReactElement {
  const { t } = useTranslation();
  return (
    <AppText
      variant="caption"
      aria-label={oldText && t('history.replacement', { label, oldText, newText })}
    >
      <AppText variant="captionStrong">{`${prefix} `}</AppText>
      {oldText !== undefined && (
        <>
          <AppText variant="caption" tone="neutral">
            {oldText}
          </AppText>
          {oldText.length > MAX_INLINE_LENGTH ? '\n→ ' : ' → '}
        </>
      )}
      {newText}
    </AppText>
  );
}

/** Each field of one edit, with its old and new value. */
export function EditDetails({ changes }: { changes: ChangeDescription[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.changes}>
      {changes.map((change, index) => (
        <ChangeLine key={index} {...change} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  changes: {
    gap: spacing.xs,
    marginVertical: spacing.xxs,
    paddingStart: 10,
    borderStartWidth: 3,
    borderStartColor: colors.divider,
  },
}));
