import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressBar } from '../../components';
import { useAppSelector } from '../../hooks';
import { convertToMegabytes, useFormatters } from '../../i18n';
import { selectActiveSentBytes } from '../../store';
import type { UploadItem } from '../../sync/queueItem';

// Only these two components subscribe to the byte count, so progress re-renders nothing else.

function useSentBytes({ payload }: UploadItem): number {
  return Math.min(useAppSelector(selectActiveSentBytes), payload.size_bytes);
}

export function UploadProgressText({ item }: { item: UploadItem }): string {
  const { t } = useTranslation();
  const { formatSize } = useFormatters();
  const sentBytes = useSentBytes(item);
  return t(`sync.card.sendingFile.${item.payload.kind}`, {
    sent: convertToMegabytes(sentBytes),
    total: formatSize(item.payload.size_bytes),
  });
}

interface UploadProgressBarProps {
  item: UploadItem;
  title: string;
}

export function UploadProgressBar({ item, title }: UploadProgressBarProps): ReactElement {
  const { t } = useTranslation();
  const progress = useSentBytes(item) / Math.max(item.payload.size_bytes, 1);
  return <ProgressBar progress={progress} label={t('sync.card.progressLabel', { title })} />;
}
