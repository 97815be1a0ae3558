import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconLabel, StatusChip, type IconAppearance } from '../../components';
import { useAppSelector } from '../../hooks';
import { selectSyncState, type SyncState } from '../../store';

const APPEARANCE_BY_SYNC_STATE: Record<SyncState, IconAppearance> = {
  queued: { icon: 'time-outline', tone: 'warning' },
  syncing: { icon: 'sync-outline', tone: 'info' },
  synced: { icon: 'cloud-done-outline', tone: 'success' },
  failed: { icon: 'alert-circle-outline', tone: 'danger' },
};

interface SyncStateLabelProps {
  recordId: string;
  /** `chip` is for a card that has no status chip to confuse it with. */
  variant?: 'icon' | 'chip';
}

export function SyncStateLabel({ recordId, variant = 'icon' }: SyncStateLabelProps): ReactElement {
  const { t } = useTranslation();
  const syncState = useAppSelector((state) => selectSyncState(state, recordId));
  const { icon, tone } = APPEARANCE_BY_SYNC_STATE[syncState];
  const label = t(`sync.state.${syncState}`);
  if (variant === 'chip') return <StatusChip label={label} tone={tone} />;
  return <IconLabel icon={icon} label={label} tone={tone} />;
}
