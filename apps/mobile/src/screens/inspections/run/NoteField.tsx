import { isFailNoteMissing, noteSchema, type AnswerResult } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LimitedTextField } from '../../../components';
import { useAppSelector } from '../../../hooks';
import { selectAnswerNote } from '../../../store';

interface NoteFieldProps {
  answerId: string;
  result: AnswerResult;
  itemNumber: number;
  onChangeText: (text: string) => void;
}

/** The only component that selects the note, so that typing re-renders nothing else. */
export function NoteField({
  answerId,
  result,
  itemNumber,
  onChangeText,
}: NoteFieldProps): ReactElement {
  const { t } = useTranslation();
  const note = useAppSelector((state) => selectAnswerNote(state, answerId));
  return (
    <LimitedTextField
      multiline
      isLabelHidden
      isCompact
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
      schema={noteSchema}
      label={t('inspections.run.note', { number: itemNumber })}
      placeholder={t(
        `inspections.run.${result === 'fail' ? 'failPlaceholder' : 'notePlaceholder'}`,
      )}
      error={isFailNoteMissing({ result, note }) ? t('inspections.run.noteRequired') : undefined}
      value={note}
      onChangeText={onChangeText}
    />
  );
}
