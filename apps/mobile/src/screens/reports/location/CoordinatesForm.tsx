import { formatNumberInput } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../../components';
import { useLocale } from '../../../hooks';
import { spacing } from '../../../theme';
import { NumberField } from '../fields/NumberField';
import { parseCoordinate, type ReportLocation } from './coordinates';

interface CoordinatesFormProps {
  location: ReportLocation | null;
  onEdit: () => void;
  onSave: (location: ReportLocation) => void;
}

const AXES = ['lat', 'lng'] as const;
/** About 10 cm. */
const DECIMAL_PLACE_COUNT = 6;
const MIN_FIELD_WIDTH = 130;

export function CoordinatesForm({ location, onEdit, onSave }: CoordinatesFormProps): ReactElement {
  const { t } = useTranslation();
  const { decimalSeparator } = useLocale();
  const { fontScale } = useWindowDimensions();

  function formatCoordinate(degrees: number | undefined): string {
    if (degrees === undefined) return '';
    return formatNumberInput(Number(degrees.toFixed(DECIMAL_PLACE_COUNT)), decimalSeparator);
  }

  const { control, formState, handleSubmit } = useForm({
    defaultValues: { lat: formatCoordinate(location?.lat), lng: formatCoordinate(location?.lng) },
  });
  const { isDirty } = formState;

  const saveLocation = handleSubmit((values) => {
    const lat = parseCoordinate('lat', values.lat);
    const lng = parseCoordinate('lng', values.lng);
    if (lat === null || lng === null) return;
    // The accuracy of a fix does not apply to edited coordinates.
    onSave(location && !isDirty ? location : { lat, lng, accuracy_m: null });
  });

  return (
    <>
      <View style={styles.row}>
        {AXES.map((axis) => (
          <Controller
            key={axis}
            control={control}
            name={axis}
            rules={{
              validate: (text) =>
                parseCoordinate(axis, text) !== null || t(`reports.location.${axis}Error`),
            }}
            render={({ field, fieldState }) => (
              <NumberField
                label={t(`reports.location.${axis}`)}
                value={field.value}
                error={fieldState.error?.message}
                onChangeText={(text) => {
                  field.onChange(text);
                  onEdit();
                }}
                style={[styles.field, { flexBasis: MIN_FIELD_WIDTH * fontScale }]}
              />
            )}
          />
        ))}
      </View>
      <Button label={t('reports.location.save')} onPress={() => void saveLocation()} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md, marginVertical: spacing.xs },
  field: { flexGrow: 1, flexShrink: 1 },
});
