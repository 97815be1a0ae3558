import type { ReactElement } from 'react';
import { Divider } from '../../components';
import { useAppSelector } from '../../hooks';
import { selectLinkedActions } from '../../store';
import { LinkedActionRow } from '../actions';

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
