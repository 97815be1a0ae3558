import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { BottomSheet, Button, Notice } from '../../../components';
import { useDevice } from '../../../hooks';
import type { ReportLocation } from './coordinates';
import { CoordinatesForm } from './CoordinatesForm';
import { LocationCard } from './LocationCard';
import { useLocationRequest } from './useLocationRequest';

interface LocationFieldProps {
  location: ReportLocation | null;
  shouldLocateOnMount: boolean;
  onChange: (location: ReportLocation | null) => void;
}

export function LocationField({
  location,
  shouldLocateOnMount,
  onChange,
}: LocationFieldProps): ReactElement {
  const { t } = useTranslation();
  const { openSettings } = useDevice();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { status, startRequest, cancelRequest } = useLocationRequest(shouldLocateOnMount, onChange);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  function requestCurrentLocation(): void {
    startRequest();
    setIsSheetOpen(false);
  }

  function applyEdit(editedLocation: ReportLocation | null): void {
    cancelRequest();
    onChange(editedLocation);
    setIsSheetOpen(false);
  }

  return (
    <View>
      <LocationCard location={location} status={status} onEdit={openSheet} />
      <BottomSheet
        title={t('reports.location.title')}
        isVisible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        {status === 'denied' && (
          <Notice
            tone="neutral"
            message={t('reports.location.deniedMessage')}
            action={{ label: t('reports.location.openSettings'), onPress: openSettings }}
          />
        )}
        <Button
          variant="tinted"
          icon="locate"
          isCompact
          label={t('reports.location.useCurrent')}
          onPress={requestCurrentLocation}
        />
        <CoordinatesForm location={location} onSave={applyEdit} />
        {(location || status === 'locating') && (
          <Button
            variant="danger"
            isCompact
            label={t('reports.location.remove')}
            onPress={() => applyEdit(null)}
          />
        )}
      </BottomSheet>
    </View>
  );
}
