import {
  findTemplate,
  getDateInTimeZone,
  isReviewer,
  type ActionSource,
  type Media,
  type TenantConfig,
} from '@toeboard/shared';
import { getTenantTimeZone } from '../../../i18n/getTenantTimeZone';
import {
  findRecordTitle,
  loadRecordWithLinks,
  selectAreLinksCached,
  selectCanSync,
  selectConfig,
  selectHasModule,
  selectLinkedActions,
  selectSyncState,
  selectUser,
  type AppThunk,
} from '../../../store';
import { buildFileName } from '../buildFileName';
import {
  createDocumentLabels,
  type DocumentContext,
  type DocumentLanguage,
} from './documentContext';
import { embedPhotos } from './embedPhotos';
import { buildInspectionContent } from './inspectionDocument';
import { renderDocument } from './layout';
import { buildReportContent } from './reportDocument';

/** A report or an inspection. */
export type PrintableRecord = ActionSource;

/** The photos of failed items come first, so that the size limit omits them last. */
function listMediaByPriority({ table, record }: PrintableRecord): Media[] {
  if (table === 'reports') return record.media;
  const failedIds = new Set(
    record.answers.filter(({ result }) => result === 'fail').map(({ id }) => id),
  );
  return [
    ...record.media.filter(({ parent_id }) => failedIds.has(parent_id)),
    ...record.media.filter(({ parent_id }) => !failedIds.has(parent_id)),
  ];
}

function hasCachedForm(subject: PrintableRecord, config: TenantConfig): boolean {
  if (subject.table === 'inspections') return findRecordTitle(subject, config) !== undefined;
  return findTemplate(config, subject.record.type, subject.record.template_version) !== undefined;
}

/** Resolves to false when the server may hold linked actions that could not be loaded. */
function loadAllActions(recordId: string, signal: AbortSignal): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const state = getState();
    if (selectAreLinksCached(state, recordId) || !selectHasModule(state, 'actions')) return true;
    if (!selectCanSync(state)) return false;
    return dispatch(loadRecordWithLinks(recordId, signal)).then(
      () => true,
      () => false,
    );
  };
}

function loadDocumentContext(
  language: DocumentLanguage,
  subject: PrintableRecord,
  signal: AbortSignal,
): AppThunk<Promise<DocumentContext>> {
  return async (dispatch, getState, { getTimestamp }) => {
    const { table, record } = subject;
    const isSynced = selectSyncState(getState(), record.id) === 'synced';
    const hasAllActions = await dispatch(loadAllActions(record.id, signal));
    const photosById = await dispatch(embedPhotos(listMediaByPriority(subject), signal));

    const state = getState();
    const config = selectConfig(state);
    if (!config) throw new Error('a PDF needs the cached configuration');
    const user = selectUser(state);
    const labels = createDocumentLabels(language, config);
    const { t } = labels;
    const createdAt = getTimestamp();
    const sources = table === 'reports' ? [record] : record.answers;
    const count = [...photosById.values()].filter((photo) => 'omissionReason' in photo).length;
    const canSeeAllActions = isReviewer(user.role) && selectHasModule(state, 'actions');
    const hasHiddenActions = config.tenant.modules.includes('actions') && !canSeeAllActions;
    const actions = labels.getInlineTerm('actions');
    return {
      ...labels,
      config,
      user,
      createdAt,
      today: getDateInTimeZone(createdAt, getTenantTimeZone(config)),
      actions: sources.flatMap(({ id }) => selectLinkedActions(state, id)),
      photosById,
      warnings: [
        !isSynced && t('sharing.pdf.warnings.unsent'),
        !hasCachedForm(subject, config) && t('sharing.pdf.warnings.missingForm'),
        count > 0 && t('sharing.pdf.warnings.omittedPhotos', { count }),
        !hasAllActions && t('sharing.pdf.warnings.unloadedActions', { actions }),
      ].filter((warning) => warning !== false),
      footnote: hasHiddenActions
        ? t('sharing.pdf.hiddenActions', { actions, name: user.name })
        : null,
    };
  };
}

/** Opens the share sheet with a PDF of the record, unless `signal` aborts first. */
export function shareRecordPdf(
  language: DocumentLanguage,
  subject: PrintableRecord,
  signal: AbortSignal,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { sharing }) => {
    const context = await dispatch(loadDocumentContext(language, subject, signal));
    if (signal.aborted) return;
    const content =
      subject.table === 'reports'
        ? buildReportContent(context, subject.record)
        : buildInspectionContent(context, subject.record);
    const fileName = buildFileName([content.name, content.title], 'pdf');
    await sharing.sharePdf(fileName, renderDocument(context, content).markup, signal);
  };
}
