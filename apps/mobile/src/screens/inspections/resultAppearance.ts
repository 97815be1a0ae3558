import type { AnswerResult } from '@toeboard/shared';
import type { IconAppearance } from '../../components';

export const RESULT_APPEARANCE: Record<AnswerResult, IconAppearance> = {
  pass: { icon: 'checkmark', tone: 'success' },
  fail: { icon: 'close', tone: 'danger' },
  na: { icon: 'remove', tone: 'neutral' },
};
