import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { BottomSheet, Button, DiscardPrompt, Notice } from '../../../components';
import { useDevice } from '../../../hooks';
import type { ReportLocation } from './coordinates';
import { CoordinatesForm } from './CoordinatesForm';
import { LocationCard } from './LocationCard';
import { useLocationRequest } from './useLocationRequest';

/** `edited`: the sheet holds typed coordinates that are not saved. */
type SheetState = 'closed' | 'open' | 'edited' | 'confirming_discard';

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
  const [sheetState, setSheetState] = useState<SheetState>('closed');
  const { status, startRequest, cancelRequest } = useLocationRequest(shouldLocateOnMount, onChange);

  function openSheet(): void {
    Keyboard.dismiss();
    setSheetState('open');
  }

  function requestClose(): void {
    Keyboard.dismiss();
    if (sheetState === 'open') setSheetState('closed');
    if (sheetState === 'edited') setSheetState('confirming_discard');
  }

  function requestCurrentLocation(): void {
    startRequest();
    setSheetState('closed');
  }

  function applyEdit(editedLocation: ReportLocation | null): void {
    cancelRequest();
    onChange(editedLocation);
    setSheetState('closed');
  }

  const discardPrompt = (
    <DiscardPrompt
      onDiscard={() => setSheetState('closed')}
      onCancel={() => setSheetState('edited')}
    />
  );

  return (
    <View>
      <LocationCard location={location} status={status} onEdit={openSheet} />
      <BottomSheet
        title={t('reports.location.title')}
        isVisible={sheetState !== 'closed'}
        footer={sheetState === 'confirming_discard' ? discardPrompt : undefined}
        onClose={requestClose}
      >
        {status === 'denied' && (
          <Notice
            tone="neutral"
            message={t('reports.location.deniedMessage')}
            action={{ label: t('common.openSettings'), onPress: openSettings }}
          />
        )}
        <Button
          variant="tinted"
          icon="locate"
          isCompact
          label={t('reports.location.useCurrent')}
          onPress={requestCurrentLocation}
        />
        <CoordinatesForm
          location={location}
          onEdit={() => setSheetState('edited')}
          onSave={applyEdit}
        />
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
