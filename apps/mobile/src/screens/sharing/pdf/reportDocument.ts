import { formatReference, type Report } from '@toeboard/shared';
import { getSiteName, getUserName } from '../../../i18n/labelContext';
import { describeSeverity } from '../../records/describeSeverity';
import { TONE_BY_STATUS } from '../../records/statusTones';
import { listReportDetails, type ReportDetailRow } from '../../reports/detail/reportDetails';
import { describeReportHistory } from '../../reports/detail/reportHistory';
import type { DocumentContext } from './documentContext';
import { html, type Html } from './html';
import { renderChip, renderRows, renderSection, type DocumentContent } from './layout';
import { renderActions, renderHistory, renderMedia } from './sections';

function renderSeverity(context: DocumentContext, report: Report): Html | null {
  const { t } = context;
  const severity = describeSeverity(context, report);
  if (!severity) return null;
  const { label, score, bandColor } = severity;
  const { likelihood, consequence } = report;
  return html`${renderChip(t('sharing.pdf.severity', { label, score }), 'neutral', bandColor)}
    <span class="secondary"
      >&nbsp;${t('reports.severity.levels', { likelihood, consequence })}</span
    >`;
}

function renderDetailRow({ label, value, placeholder }: ReportDetailRow): Html {
  return html`<tr>
    <td class="label-column secondary"><p>${label}</p></td>
    <td>
      ${value === null ? html`<p class="secondary">${placeholder}</p>` : html`<p>${value}</p>`}
    </td>
  </tr>`;
}

export function buildReportContent(context: DocumentContext, report: Report): DocumentContent {
  const { t, getTerm, formatDateTime } = context;
  const { status, description, media } = report;
  const detailRows = listReportDetails(context, report).map(renderDetailRow);
  const sections = [
    description !== '' && renderSection(t('reports.form.description'), html`<p>${description}</p>`),
    renderSection(t('reportDetail.details.title'), renderRows(detailRows)),
    media.length > 0 && renderSection(t('sharing.pdf.photos'), renderMedia(context, media)),
    renderActions(context),
    renderHistory(context, describeReportHistory(context, report)),
  ];
  return {
    name: t('reportDetail.title', {
      type: getTerm(report.type),
      reference: formatReference(report.id),
    }),
    title: report.title,
    chips: html`${renderChip(t(`records.status.${status}`), TONE_BY_STATUS[status])}
    ${renderSeverity(context, report)}`,
    summaryFields: [
      { label: getTerm('site'), value: getSiteName(context, report.site_id) },
      { label: t('sharing.pdf.reportedBy'), value: getUserName(context, report.author_id) },
      { label: t('reports.form.occurredAt'), value: formatDateTime(report.occurred_at) },
    ],
    sections: html`${sections}`,
  };
}
