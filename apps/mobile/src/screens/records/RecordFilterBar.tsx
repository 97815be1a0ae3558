import { reportStatusSchema, reportTypeSchema } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FilterSelect } from '../../components';
import { useTerms } from '../../i18n';
import { spacing } from '../../theme';
import type { RecordFilter } from './recordRows';

interface RecordFilterBarProps {
  filter: RecordFilter;
  onChange: (filter: RecordFilter) => void;
}

export function RecordFilterBar({ filter, onChange }: RecordFilterBarProps): ReactElement {
  const { t } = useTranslation();
  const { getTerm } = useTerms();
  return (
    <View style={styles.bar}>
      <FilterSelect
        label={t('records.filter.type')}
        clearLabel={t('records.filter.allTypes')}
        options={reportTypeSchema.options.map((value) => ({ value, label: getTerm(value) }))}
        value={filter.kind}
        onChange={(kind) => onChange({ ...filter, kind })}
      />
      <FilterSelect
        label={t('records.filter.status')}
        clearLabel={t('records.filter.allStatuses')}
        options={reportStatusSchema.options.map((value) => ({
          value,
          label: t(`records.status.${value}`),
        }))}
        value={filter.status}
        onChange={(status) => onChange({ ...filter, status })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
