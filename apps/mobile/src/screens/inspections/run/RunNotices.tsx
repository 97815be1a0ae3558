import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../../components';
import { useAppDispatch, useAppSelector, useDevice } from '../../../hooks';
import { useTerms } from '../../../i18n';
import { flushDrafts, selectHasUnsavedWork, selectRunConflict } from '../../../store';
import { spacing } from '../../../theme';

/** Pinned above the list, so that it shows at any scroll position. It shows one notice at a time. */
export function RunNotices({ runId }: { runId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { getInlineTerm } = useTerms();
  const dispatch = useAppDispatch();
  const { haptics } = useDevice();
  const hasWriteFailed = useAppSelector(selectHasUnsavedWork);
  const conflict = useAppSelector((state) => selectRunConflict(state, runId));

  function retryWrite(): void {
    dispatch(flushDrafts()).catch(() => haptics.playFeedback('error'));
  }

  if (hasWriteFailed) {
    return (
      <View style={styles.container}>
        <Notice
          tone="danger"
          title={t('inspections.run.saveFailedTitle')}
          message={t('common.storage.unsavedMessage')}
          action={{ label: t('common.tryAgain'), onPress: retryWrite }}
        />
      </View>
    );
  }
  if (conflict === null) return null;
  return (
    <View style={styles.container}>
      <Notice
        tone="warning"
        title={t(`inspections.conflict.${conflict}`, { inspection: getInlineTerm('inspection') })}
        message={t('inspections.run.conflictMessage')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
