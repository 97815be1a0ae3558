import type { Site } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { DateField } from '../../../components';
import { spacing } from '../../../theme';
import type { ReportFormValues } from './reportFormValues';
import { SiteField } from './SiteField';

/** Fits "Yesterday, 16:20" on one line at the default text size. */
const TIME_FIELD_WIDTH = 182;
const SITE_FIELD_WIDTH = 148;
/** The longest site name that fits `SITE_FIELD_WIDTH`. */
const MAX_SHORT_NAME_LENGTH = 11;

/** The two fields share a row where both fit, and otherwise take one each. */
export function TimeAndSiteFields({ sites }: { sites: Site[] }): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const hasLongName = sites.some(({ name }) => name.length > MAX_SHORT_NAME_LENGTH);
  return (
    <View style={styles.row}>
      <Controller<ReportFormValues, 'occurred_at'>
        name="occurred_at"
        render={({ field }) => (
          <DateField
            mode="datetime"
            isFutureAllowed={false}
            label={t('reports.form.occurredAt')}
            value={field.value}
            onChange={field.onChange}
            style={[styles.field, { flexBasis: TIME_FIELD_WIDTH * fontScale }]}
          />
        )}
      />
      <SiteField
        sites={sites}
        style={[styles.field, { flexBasis: hasLongName ? '100%' : SITE_FIELD_WIDTH * fontScale }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  field: { flexGrow: 1, flexShrink: 1 },
});
