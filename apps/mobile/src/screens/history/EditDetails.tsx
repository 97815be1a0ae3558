import { isAnswered, type FieldChange, type FieldValue } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components';
import { joinDetails } from '../../i18n';
import { createThemedStyles, spacing } from '../../theme';

export interface FieldDescription {
  label: string;
  /** Defaults to `String`. It is not called for null or blank text. */
  formatValue?: (value: FieldValue) => string;
}

/** Returns undefined for a field that users do not see. It is not called for `media`. */
export type DescribeField = (field: string) => FieldDescription | undefined;

interface ChangeLineProps {
  label: string;
  /** Undefined when the field had no value. */
  oldText?: string;
  newText: string;
}

/** After a longer old value, the new one starts its own line. */
const MAX_INLINE_LENGTH = 24;

function ChangeLine({ label, oldText, newText }: ChangeLineProps): ReactElement {
  const { t } = useTranslation();
  return (
    <AppText
      variant="caption"
      aria-label={oldText && t('history.replacement', { label, oldText, newText })}
    >
      <AppText variant="captionStrong">{/[?:]$/.test(label) ? `${label} ` : `${label}: `}</AppText>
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

function MediaChangeLine({ changes }: { changes: FieldChange[] }): ReactElement {
  const { t } = useTranslation();
  const addedCount = changes.filter(({ new_value }) => new_value !== null).length;
  const removedCount = changes.length - addedCount;
  return (
    <ChangeLine
      label={t('media.fieldLabel')}
      newText={joinDetails([
        addedCount > 0 && t('history.addedCount', { count: addedCount }),
        removedCount > 0 && t('history.removedCount', { count: removedCount }),
      ])}
    />
  );
}

interface EditDetailsProps {
  changes: FieldChange[];
  describeField: DescribeField;
}

/** Each field of one edit, with its old and new value. */
export function EditDetails({ changes, describeField }: EditDetailsProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const mediaChanges = changes.filter(({ field }) => field === 'media');
  const valueChanges = changes.filter(({ field }) => field !== 'media');

  function renderChange(
    { field, old_value, new_value }: FieldChange,
    index: number,
  ): ReactElement | null {
    const description = describeField(field);
    if (!description) return null;
    const { label, formatValue = String } = description;
    return (
      <ChangeLine
        key={index}
        label={label}
        oldText={isAnswered(old_value) ? formatValue(old_value) : undefined}
        newText={isAnswered(new_value) ? formatValue(new_value) : t('history.noValue')}
      />
    );
  }

  return (
    <View style={styles.changes}>
      {valueChanges.map(renderChange)}
      {mediaChanges.length > 0 && <MediaChangeLine changes={mediaChanges} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  changes: {
    gap: spacing.xs,
    marginVertical: 2,
    paddingStart: 10,
    borderStartWidth: 3,
    borderStartColor: colors.divider,
  },
}));
