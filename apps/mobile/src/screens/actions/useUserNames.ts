import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks';
import { selectUsersById } from '../../store';

/** A record can name a user who was added after the configuration was cached. */
export function useUserNames(): (userId: string | null) => string {
  const { t } = useTranslation();
  const usersById = useAppSelector(selectUsersById);
  return function getUserName(userId) {
    return (userId && usersById.get(userId)?.name) || t('actions.unknownName');
  };
}
