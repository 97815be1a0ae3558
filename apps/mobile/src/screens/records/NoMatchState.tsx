import { isReviewer } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components';
import { useAppSelector } from '../../hooks';
import { selectConfig, selectUser } from '../../store';
import { DEFAULT_FILTER, filterRecordRows, type RecordFilter } from './recordFilter';
import type { RecordRow } from './recordRows';

interface NoMatchStateProps {
  rows: RecordRow[];
  filter: RecordFilter;
  onChange: (changes: Partial<RecordFilter>) => void;
}

/** Offers other people's records when some of them match, and otherwise to clear the filters. */
export function NoMatchState({ rows, filter, onChange }: NoMatchStateProps): ReactElement {
  const { t } = useTranslation();
  const config = useAppSelector(selectConfig);
  const count = filterRecordRows(rows, { ...filter, scope: 'everyone' }, config).length;

  const canSeeEveryone = useAppSelector((state) => isReviewer(selectUser(state).role));
  // The server was asked only for the user's own records, so it may hold older ones of others.
  const canWidenSearch =
    canSeeEveryone && filter.scope === 'mine' && filter.searchText.trim() !== '';

  if (count > 0 || canWidenSearch) {
    return (
      <EmptyState
        icon="people"
        title={t('records.noOwnMatch.title')}
        message={t('records.noOwnMatch.message', { count })}
        action={{
          label: t('records.noOwnMatch.action'),
          onPress: () => onChange({ scope: 'everyone' }),
        }}
      />
    );
  }
  return (
    <EmptyState
      icon="funnel"
      title={t('records.noMatch.title')}
      message={t('records.noMatch.message')}
      action={{
        label: t('records.noMatch.action'),
        onPress: () => onChange({ ...DEFAULT_FILTER, scope: filter.scope }),
      }}
    />
  );
}
