import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { IconButton } from '../../components';
import { useAppDispatch, useAppSelector, useLocale, useToast } from '../../hooks';
import { logError, selectRecord } from '../../store';
import { sizes, spacing, useTheme } from '../../theme';
import { shareRecordPdf } from './pdf/shareRecordPdf';
import { SHARE_ICON } from './shareIcon';
import { useShareTask } from './useShareTask';

/** A header button. It renders nothing unless `recordId` names a cached report or inspection. */
export function SharePdfButton({ recordId }: { recordId: string }): ReactElement | null {
  const { t } = useTranslation();
  const locale = useLocale();
  const { tones } = useTheme();
  const { showToast } = useToast();
  const dispatch = useAppDispatch();
  const subject = useAppSelector((state) => selectRecord(state, recordId));
  const { isRunning, runTask } = useShareTask((error) => {
    dispatch(logError(error));
    showToast({
      variant: 'error',
      title: t('sharing.pdf.failed'),
      message: t('sharing.checkStorage'),
    });
  });

  if (!subject || subject.table === 'corrective_actions') return null;
  if (isRunning) {
    return (
      <ActivityIndicator
        accessible
        aria-label={t('sharing.pdf.preparing')}
        color={tones.info.foreground}
        style={styles.button}
      />
    );
  }
  return (
    <IconButton
      icon={SHARE_ICON}
      label={t('sharing.pdf.share')}
      onPress={() => runTask((signal) => dispatch(shareRecordPdf({ t, locale }, subject, signal)))}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: sizes.touchTarget, height: sizes.touchTarget, marginEnd: -spacing.md },
});
