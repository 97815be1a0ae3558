import { LIMITS } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Divider } from '../../components';
import { useAppSelector } from '../../hooks';
import { useTerms } from '../../i18n';
import { selectLinkedActions } from '../../store';
import { LinkedActionRow, useRaiseAction } from '../actions';

/** An item's text can be longer than an action's title. */
function truncateTitle(text: string): string {
  const characters = Array.from(text);
  if (characters.length <= LIMITS.titleMaxLength) return text;
  return `${characters.slice(0, LIMITS.titleMaxLength - 1).join('')}…`;
}

interface RaiseActionButtonProps {
  answerId: string;
  siteId: string;
  itemText: string;
  /** A function, so that the button need not re-render while the note is typed. */
  getNote: () => string;
}

export function RaiseActionButton({
  answerId,
  siteId,
  itemText,
  getNote,
}: RaiseActionButtonProps): ReactElement {
  const { t } = useTranslation();
  const { getInlineTerm } = useTerms();
  const raiseAction = useRaiseAction();
  return (
    <Button
      isCompact
      variant="tinted"
      icon="hammer"
      label={t('actions.raise', { action: getInlineTerm('action') })}
      onPress={() =>
        raiseAction({
          sourceType: 'inspection_answer',
          sourceId: answerId,
          siteId,
          title: truncateTitle(t('inspections.actionTitle', { itemText })),
          description: getNote(),
        })
      }
    />
  );
}

/** The actions that were raised from an answer. */
export function AnswerActionList({ answerId }: { answerId: string }): ReactElement | null {
  const actions = useAppSelector((state) => selectLinkedActions(state, answerId));
  if (actions.length === 0) return null;
  return (
    <>
      <Divider />
      {actions.map((action) => (
        <LinkedActionRow key={action.id} action={action} />
      ))}
    </>
  );
}
