import type { AnswerResult } from '@toeboard/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppPressable, AppText, Button, ButtonRow } from '../../../components';
import { useAppSelector, useAppStore } from '../../../hooks';
import {
  selectAnswerNote,
  selectDraft,
  selectHasModule,
  updateAnswerNote,
  type RootState,
} from '../../../store';
import { cardSpacing, sizes } from '../../../theme';
import { useMediaSources } from '../../media/attachment/useMediaSources';
import { RaiseActionButton } from '../RaiseActionButton';
import { AnswerMedia } from './AnswerMedia';
import { NoteField } from './NoteField';

interface AnswerDetailsProps {
  answerId: string;
  result: AnswerResult;
  itemNumber: number;
  itemText: string;
  siteId: string;
}

function selectHasDetails(state: RootState, answerId: string): boolean {
  const mediaCount = selectDraft(state, answerId)?.media.length ?? 0;
  return mediaCount > 0 || selectAnswerNote(state, answerId) !== '';
}

/** An answer's note and media. They stay behind a link until they are required or present. */
export function AnswerDetails({
  answerId,
  result,
  itemNumber,
  itemText,
  siteId,
}: AnswerDetailsProps): ReactElement {
  const { t } = useTranslation();
  const store = useAppStore();
  const { openCamera } = useMediaSources(answerId);
  const hasActionsModule = useAppSelector((state) => selectHasModule(state, 'actions'));
  const hasDetails = useAppSelector((state) => selectHasDetails(state, answerId));
  const [isExpanded, setIsExpanded] = useState(false);
  const hasFailed = result === 'fail';

  function changeNote(text: string): void {
    // Deleting the last character must not hide the field.
    setIsExpanded(true);
    store.dispatch(updateAnswerNote(answerId, text));
  }

  if (!isExpanded && !hasFailed && !hasDetails) {
    return (
      <AppPressable onPress={() => setIsExpanded(true)} style={styles.link}>
        <AppText variant="label" tone="info">
          {t('inspections.run.addDetails')}
        </AppText>
      </AppPressable>
    );
  }

  return (
    <>
      <NoteField
        answerId={answerId}
        result={result}
        itemNumber={itemNumber}
        onChangeText={changeNote}
      />
      <AnswerMedia answerId={answerId} />
      <ButtonRow>
        <Button
          isCompact
          variant="tinted"
          icon="camera"
          label={t('inspections.run.photo')}
          onPress={openCamera}
        />
        {hasFailed && hasActionsModule && (
          <RaiseActionButton
            answerId={answerId}
            siteId={siteId}
            itemText={itemText}
            getNote={() => selectAnswerNote(store.getState(), answerId)}
          />
        )}
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  // The touch target takes in the card's gap and bottom padding.
  link: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    marginTop: -cardSpacing.gap,
    marginBottom: -cardSpacing.paddingVertical,
  },
});
