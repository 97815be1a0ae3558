import { useTranslation } from 'react-i18next';
import { selectSessionEndReason } from '../store';
import { useAppSelector } from './storeHooks';

/** What the user can do after an online-only call has failed. */
export function useRetryAdvice(): string {
  const { t } = useTranslation();
  const hasSessionEnded = useAppSelector(selectSessionEndReason) !== null;
  return t(`common.retryAdvice.${hasSessionEnded ? 'signIn' : 'connection'}`);
}
