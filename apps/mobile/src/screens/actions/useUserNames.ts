import { useLabelContext } from '../../hooks';
import { getUserName } from '../../i18n/labelContext';

export function useUserNames(): (userId: string | null) => string {
  const context = useLabelContext();
  return (userId) => getUserName(context, userId);
}
