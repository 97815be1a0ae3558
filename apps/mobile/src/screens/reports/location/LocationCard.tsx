import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText, Button, Card, Icon } from '../../../components';
import { joinDetails, useTerms } from '../../../i18n';
import { iconSizes, spacing, useTheme } from '../../../theme';
import { formatCoordinates, type ReportLocation } from './coordinates';
import type { LocationRequestStatus } from './useLocationRequest';

interface LocationCardProps {
  location: ReportLocation | null;
  status: LocationRequestStatus;
  onEdit: () => void;
}

export function LocationCard({ location, status, onEdit }: LocationCardProps): ReactElement {
  const { t } = useTranslation();
  const { getInlineTerm } = useTerms();
  const { tones } = useTheme();

  function getTitle(): string {
    if (!location || status === 'locating') return t(`reports.location.status.${status}`);
    if (status !== 'idle') return t('reports.location.notUpdated');
    return t(
      location.accuracy_m === null ? 'reports.location.entered' : 'reports.location.captured',
    );
  }

  function getDetails(): string {
    if (location) {
      const { accuracy_m } = location;
      const accuracy =
        accuracy_m !== null && t('reports.location.accuracy', { metres: Math.ceil(accuracy_m) });
      return joinDetails([formatCoordinates(location), accuracy]);
    }
    if (status === 'locating') return t('reports.location.noNeedToWait');
    return t('reports.location.siteOnly', { site: getInlineTerm('site') });
  }

  return (
    <Card style={styles.card}>
      {status === 'locating' ? (
        <ActivityIndicator aria-hidden color={tones.info.foreground} style={styles.spinner} />
      ) : (
        <Icon
          name={location ? 'location' : 'location-outline'}
          tone={location ? 'success' : 'neutral'}
        />
      )}
      <View accessible aria-live="polite" style={styles.text}>
        <AppText variant="bodyStrong">{getTitle()}</AppText>
        <AppText variant="caption" tone="neutral">
          {getDetails()}
        </AppText>
      </View>
      <Button
        variant="text"
        label={t(location ? 'reports.location.edit' : 'reports.location.add')}
        aria-label={t(location ? 'reports.location.editLabel' : 'reports.location.addLabel')}
        onPress={onEdit}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingStart: 14,
    paddingEnd: spacing.sm,
  },
  spinner: { width: iconSizes.lg },
  text: { flex: 1 },
});
