import { isInspectionOverdue } from '../rules/overdue';
import { getRecordDate } from '../rules/recordAccessors';
import { formatReference } from '../rules/reference';
import { findChecklist } from '../rules/templates';
import type { TenantConfig } from '../schemas/config';
import { answerResultSchema, type Inspection, type InspectionAnswer } from '../schemas/inspection';
import {
  createFieldColumns,
  createMetadataColumns,
  createNameColumns,
  formatMediaUrls,
  IDENTITY_COLUMNS,
  type Column,
  type ExportContext,
} from './columns';

/** An inspection with one of its answers. */
type AnswerRow = Inspection & { answer: InspectionAnswer };

function createCommonColumns(config: TenantConfig): Column<Inspection>[] {
  return [
    ['date', (record) => getRecordDate({ table: 'inspections', record }, config.tenant.time_zone)],
    ...createFieldColumns('checklist_version', 'checklist_id'),
    [
      'checklist_name',
      (row) => findChecklist(config, row.checklist_id, row.checklist_version)?.name,
    ],
    ...createNameColumns('site_id', config.sites),
    ...createNameColumns('assignee_id', config.users),
    ...createFieldColumns('completed_at'),
  ];
}

export function createInspectionColumns(context: ExportContext): Column<Inspection>[] {
  const resultColumns = answerResultSchema.options.map((result): Column<Inspection> => [
    `${result}_count`,
    ({ answers }) => answers.filter((answer) => answer.result === result).length,
  ]);
  return [
    ...IDENTITY_COLUMNS,
    ...createCommonColumns(context.config),
    ...createFieldColumns('cancelled_at', 'kind', 'status', 'scheduled_for'),
    ['is_overdue', (inspection) => isInspectionOverdue(inspection, context.today)],
    ...resultColumns,
    ...createMetadataColumns(context),
  ];
}

export function createAnswerColumns({ config, baseUrl }: ExportContext): Column<AnswerRow>[] {
  function findItemText(row: AnswerRow): string | undefined {
    const checklist = findChecklist(config, row.checklist_id, row.checklist_version);
    return checklist?.items.find(({ id }) => id === row.answer.item_id)?.text;
  }

  function formatAnswerMediaUrls({ media, answer }: AnswerRow): string {
    const answerMedia = media.filter((item) => item.parent_id === answer.id);
    return formatMediaUrls(answerMedia, baseUrl);
  }

  return [
    ['inspection_reference', ({ id }) => formatReference(id)],
    ['inspection_id', ({ id }) => id],
    ...createCommonColumns(config),
    ['id', ({ answer }) => answer.id],
    ['item_id', ({ answer }) => answer.item_id],
    ['item_text', findItemText],
    ['result', ({ answer }) => answer.result],
    ['note', ({ answer }) => answer.note],
    ['media_urls', formatAnswerMediaUrls],
  ];
}
