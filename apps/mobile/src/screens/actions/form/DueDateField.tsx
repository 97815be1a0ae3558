import { addDays } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DateField, FilterChip, type FormFieldProps } from '../../../components';
import { useToday } from '../../../hooks';
import { spacing } from '../../../theme';

interface DueDateFieldProps extends FormFieldProps {
  value: string | null;
  onChange: (date: string) => void;
}

const PRESETS = [
  { name: 'today', dayCount: 0 },
  { name: 'tomorrow', dayCount: 1 },
  { name: 'nextWeek', dayCount: 7 },
] as const;

/** A date from today on, with the most common ones a single tap away. */
export function DueDateField(props: DueDateFieldProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <View style={styles.field}>
      <DateField {...props} mode="date" isPastAllowed={false} />
      <View role="radiogroup" style={styles.presets}>
        {PRESETS.map(({ name, dayCount }) => {
          const date = addDays(today, dayCount);
          return (
            <FilterChip
              key={name}
              label={t(`actions.duePresets.${name}`)}
              isSelected={date === props.value}
              onPress={() => props.onChange(date)}
            />
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
