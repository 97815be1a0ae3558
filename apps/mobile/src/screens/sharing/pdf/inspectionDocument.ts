import {
  answerResultSchema,
  findChecklist,
  formatReference,
  type CorrectiveAction,
  type Inspection,
} from '@toeboard/shared';
import { joinDetails } from '../../../i18n/formatters';
import { getSiteName } from '../../../i18n/labelContext';
import { countResults, getInspectionStatus } from '../../../store';
import { describeInspectionHistory } from '../../inspections/detail/inspectionHistory';
import { listInspectionSummaryFields } from '../../inspections/detail/listInspectionSummaryFields';
import { listItemResults, type ItemResult } from '../../inspections/detail/resultRows';
import { RESULT_APPEARANCE } from '../../inspections/resultAppearance';
import { TONE_BY_STATUS } from '../../records/statusTones';
import type { DocumentContext } from './documentContext';
import { html, type Html } from './html';
import { renderChip, renderRows, renderSection, type DocumentContent } from './layout';
import { renderActions, renderHistory, renderMedia } from './sections';

function renderItem(context: DocumentContext, item: ItemResult): Html {
  const { number, text, note, media, result } = item;
  const label = context.t(`inspections.result.${result}`);
  return html`<tr>
    <td class="number-column secondary">${number}</td>
    <td>
      <p>${result === 'fail' ? html`<strong>${text}</strong>` : text}</p>
      <p class="secondary">${note}</p>
      ${renderMedia(context, media)}
    </td>
    <td class="result-column end">${renderChip(label, RESULT_APPEARANCE[result].tone)}</td>
  </tr>`;
}

function renderItems(
  context: DocumentContext,
  heading: 'failedItems' | 'otherItems' | 'allItems',
  items: ItemResult[],
): Html | null {
  if (items.length === 0) return null;
  const rows = items.map((item) => renderItem(context, item));
  return renderSection(context.t(`inspections.detail.${heading}`), renderRows(rows));
}

function formatResultSummary({ t, formatDate }: DocumentContext, inspection: Inspection): string {
  const { kind, scheduled_for, answers } = inspection;
  const counts = countResults(answers);
  return joinDetails([
    ...answerResultSchema.options.map((result) =>
      t(`sharing.pdf.total.${result}`, { count: counts[result] }),
    ),
    kind === 'ad_hoc' && t('inspections.adHoc'),
    scheduled_for && t('common.due', { date: formatDate(scheduled_for) }),
  ]);
}

export function buildInspectionContent(
  context: DocumentContext,
  inspection: Inspection,
): DocumentContent {
  const { t, config, today, getTerm } = context;
  const checklist = findChecklist(config, inspection.checklist_id, inspection.checklist_version);
  const items = listItemResults(inspection, checklist);
  const status = getInspectionStatus(inspection, today, false);
  const summary = status === 'completed' && formatResultSummary(context, inspection);

  function getSourceLabel({ source_id }: CorrectiveAction): string | undefined {
    const item = items.find(({ id }) => id === source_id);
    return item && t('sharing.pdf.item', { number: item.number });
  }

  const failedItems = items.filter(({ result }) => result === 'fail');
  const otherItems = items.filter(({ result }) => result !== 'fail');
  const sections = [
    renderItems(context, 'failedItems', failedItems),
    renderActions(context, getSourceLabel),
    renderItems(context, failedItems.length > 0 ? 'otherItems' : 'allItems', otherItems),
    renderHistory(context, describeInspectionHistory(context, inspection)),
  ];
  return {
    name: t('inspections.detail.title', {
      inspection: getTerm('inspection'),
      reference: formatReference(inspection.id),
    }),
    title: checklist?.name ?? getTerm('inspection'),
    chips: html`${renderChip(t(`inspections.status.${status}`), TONE_BY_STATUS[status])}
      <span class="secondary">&nbsp;${summary}</span>`,
    summaryFields: [
      { label: getTerm('site'), value: getSiteName(context, inspection.site_id) },
      ...listInspectionSummaryFields(context, inspection),
    ],
    sections: html`${sections}`,
  };
}
