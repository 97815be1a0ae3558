import { findLatestChecklist, type Checklist, type Inspection } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Card, SectionHeading } from '../../../components';
import { useAppSelector } from '../../../hooks';
import { selectChecklist, selectConfig, selectUnfinishedRun, type RootState } from '../../../store';

const PREVIEW_ITEM_COUNT = 3;

/** The version that the inspection's run uses, or would use if it were started now. */
function selectEffectiveChecklist(state: RootState, inspection: Inspection): Checklist | undefined {
  const run = selectUnfinishedRun(state, inspection.id);
  if (run) return selectChecklist(state, run);
  const config = selectConfig(state);
  return config ? findLatestChecklist(config, inspection.checklist_id) : undefined;
}

export function ChecklistPreviewCard({
  inspection,
}: {
  inspection: Inspection;
}): ReactElement | null {
  const { t } = useTranslation();
  const items = useAppSelector((state) => selectEffectiveChecklist(state, inspection))?.items;
  if (!items) return null;
  return (
    <Card>
      <SectionHeading
        title={t('inspections.form.checklist')}
        trailing={
          <AppText variant="label" tone="neutral">
            {t('inspections.itemCount', { count: items.length })}
          </AppText>
        }
      />
      {items.slice(0, PREVIEW_ITEM_COUNT).map(({ id, text }, index) => (
        <AppText key={id}>{t('inspections.itemTitle', { number: index + 1, text })}</AppText>
      ))}
      {items.length > PREVIEW_ITEM_COUNT && (
        <AppText variant="caption" tone="neutral">
          {t('inspections.detail.moreItems', { count: items.length - PREVIEW_ITEM_COUNT })}
        </AppText>
      )}
    </Card>
  );
}
