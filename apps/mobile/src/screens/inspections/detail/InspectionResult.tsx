import { canRaiseAction, type Inspection } from '@toeboard/shared';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, ListCard, Notice } from '../../../components';
import { useAppSelector } from '../../../hooks';
import { selectChecklist, selectHasModule, selectUser } from '../../../store';
import { CardList } from '../../records/CardList';
import { ListHeading } from '../../records/ListHeading';
import { RaiseActionButton } from '../RaiseActionButton';
import { ItemResultView } from './ItemResultView';
import { buildResultRows, type ResultRow } from './resultRows';

const FOOTER_ROW = { type: 'footer', id: 'footer' } as const;

interface InspectionResultProps {
  inspection: Inspection;
  header: ReactElement;
  footer: ReactElement | undefined;
}

/** The answers of a completed inspection, between `header` and `footer`. */
export function InspectionResult({
  inspection,
  header,
  footer,
}: InspectionResultProps): ReactElement {
  const { t } = useTranslation();
  const checklist = useAppSelector((state) => selectChecklist(state, inspection));
  const source = { table: 'inspections', record: inspection } as const;
  const canRaise = useAppSelector(
    (state) =>
      selectHasModule(state, 'actions') &&
      canRaiseAction(selectUser(state), 'inspection_answer', source),
  );
  const [isExpanded, setIsExpanded] = useState(false);
  const rows = useMemo(
    () => [...buildResultRows(inspection, checklist, isExpanded), FOOTER_ROW],
    [inspection, checklist, isExpanded],
  );

  function renderRow(row: ResultRow | typeof FOOTER_ROW): ReactElement {
    switch (row.type) {
      case 'heading':
        return (
          <ListHeading
            isCompact
            title={t(`inspections.detail.${row.section}`)}
            count={row.itemCount}
          />
        );
      case 'failure':
        return (
          <Card>
            <ItemResultView item={row.item} />
            {canRaise && (
              <RaiseActionButton
                answerId={row.item.id}
                siteId={inspection.site_id}
                itemText={row.item.text}
                getNote={() => row.item.note ?? ''}
              />
            )}
          </Card>
        );
      case 'group':
        return (
          <ListCard>
            {row.items.map((item) => (
              <ItemResultView key={item.id} item={item} />
            ))}
          </ListCard>
        );
      case 'show_all':
        return (
          <Button
            isCompact
            variant="tinted"
            label={t('inspections.detail.showAll', { count: row.itemCount })}
            onPress={() => setIsExpanded(true)}
          />
        );
      case 'footer':
        return <>{footer}</>;
    }
  }

  return (
    <CardList
      rows={rows}
      renderRow={renderRow}
      header={
        <>
          {header}
          {!checklist && (
            <Notice tone="warning" message={t('inspections.detail.missingChecklist')} />
          )}
        </>
      }
      emptyState={<></>}
    />
  );
}
