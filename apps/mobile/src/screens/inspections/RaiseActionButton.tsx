import { LIMITS } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components';
import { useTerms } from '../../i18n';
import { useRaiseAction } from '../actions';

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
