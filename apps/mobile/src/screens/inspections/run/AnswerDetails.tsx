import { isFailNoteMissing, noteSchema } from '@toeboard/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppPressable, AppText, Button, ButtonRow, LimitedTextField } from '../../../components';
import { useAppDispatch, useAppSelector } from '../../../hooks';
import { selectHasModule, updateAnswerNote, type InspectionAnswerDraft } from '../../../store';
import { sizes } from '../../../theme';
import { useMediaSources } from '../../media/attachment/useMediaSources';
import { RaiseActionButton } from '../AnswerActions';
import { AnswerMedia } from './AnswerMedia';

interface AnswerDetailsProps {
  answer: InspectionAnswerDraft;
  itemNumber: number;
  itemText: string;
  siteId: string;
}

/** An answer's note and media. They stay behind a link until they are required or present. */
export function AnswerDetails({
  answer,
  itemNumber,
  itemText,
  siteId,
}: AnswerDetailsProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { openCamera } = useMediaSources(answer.id);
  const hasActionsModule = useAppSelector((state) => selectHasModule(state, 'actions'));
  const [isExpanded, setIsExpanded] = useState(false);
  const { result, note } = answer.values;
  const hasFailed = result === 'fail';

  function changeNote(text: string): void {
    // Deleting the last character must not hide the field.
    setIsExpanded(true);
    dispatch(updateAnswerNote(answer.id, text));
  }

  if (!isExpanded && !hasFailed && note === '' && answer.media.length === 0) {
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
      <LimitedTextField
        multiline
        isCompact
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        schema={noteSchema}
        label={t('inspections.run.note', { number: itemNumber })}
        placeholder={t(`inspections.run.${hasFailed ? 'failPlaceholder' : 'notePlaceholder'}`)}
        error={isFailNoteMissing(answer.values) ? t('inspections.run.noteRequired') : undefined}
        value={note}
        onChangeText={changeNote}
      />
      <AnswerMedia answerId={answer.id} />
      <ButtonRow>
        <Button
          isCompact
          variant="tinted"
          icon="camera"
          label={t('inspections.run.photo')}
          onPress={openCamera}
        />
        {hasFailed && hasActionsModule && (
          <RaiseActionButton answerId={answer.id} siteId={siteId} itemText={itemText} note={note} />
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
    marginTop: -10,
    marginBottom: -14,
  },
});
