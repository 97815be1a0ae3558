import type { AnswerResult, ChecklistItem } from '@toeboard/shared';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';
import { AppText, Card } from '../../../components';
import { useAppDispatch, useAppSelector, useDevice } from '../../../hooks';
import { answerChecklistItem, selectRunAnswers } from '../../../store';
import { cardSpacing, spacing } from '../../../theme';
import { AnswerActionList } from '../AnswerActionList';
import { AnswerDetails } from './AnswerDetails';
import { ResultButtons } from './ResultButtons';

interface ChecklistItemCardProps {
  runId: string;
  siteId: string;
  item: ChecklistItem;
  index: number;
  /** Called for the item's first answer, and not when the answer is changed. */
  onAnswered: (index: number) => void;
}

/** Selects its own answer, so that answering an item re-renders no other row. */
export const ChecklistItemCard = memo(function ChecklistItemCard({
  runId,
  siteId,
  item,
  index,
  onAnswered,
}: ChecklistItemCardProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { haptics } = useDevice();
  const answer = useAppSelector((state) => {
    const draft = selectRunAnswers(state, runId).get(item.id);
    return draft && { id: draft.id, result: draft.values.result };
  }, shallowEqual);
  const title = t('inspections.itemTitle', { number: index + 1, text: item.text });

  function saveResult(result: AnswerResult): void {
    Keyboard.dismiss();
    haptics.playFeedback(result === 'fail' ? 'warning' : 'selection');
    // `RunNotices` shows a failed write until a later one succeeds.
    dispatch(answerChecklistItem(runId, item.id, result)).catch(() =>
      haptics.playFeedback('error'),
    );
    if (!answer) onAnswered(index);
  }

  return (
    <Card role="listitem" style={styles.card}>
      <AppText variant="bodyStrong">{title}</AppText>
      <ResultButtons label={title} value={answer?.result} onChange={saveResult} />
      {answer && (
        <>
          {/* The key stops a recycled row from keeping another item's focus, text or open state. */}
          <AnswerDetails
            key={answer.id}
            answerId={answer.id}
            result={answer.result}
            itemNumber={index + 1}
            itemText={item.text}
            siteId={siteId}
          />
          <AnswerActionList answerId={answer.id} />
        </>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: cardSpacing.gap, marginTop: spacing.md, marginHorizontal: spacing.lg },
});
