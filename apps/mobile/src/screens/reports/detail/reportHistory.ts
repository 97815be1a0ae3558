import {
  classifyReportEdit,
  type FieldChange,
  type Report,
  type StatusEvent,
} from '@toeboard/shared';
import type { IconAppearance } from '../../../components';
import { getSiteName, type LabelContext } from '../../../i18n/labelContext';
import type {
  DescribeField,
  EventDescription,
  FieldDescription,
  HistorySource,
} from '../../history';
import { findTemplateFields } from '../findTemplateFields';
import { formatAnswer, formatDegrees } from './reportDetails';

const KNOWN_TRANSITIONS = ['submit', 'resubmit', 'approve', 'reject', 'close'] as const;

const REJECTED: IconAppearance = { icon: 'close-circle', tone: 'danger' };

/** The server writes the submit event, so a report that it has not received has none yet. */
function listEvents({ id, status, status_events, author_id, created_at }: Report): StatusEvent[] {
  if (status_events.length > 0) return status_events;
  return [
    {
      id,
      record_type: 'reports',
      record_id: id,
      transition: 'submit',
      from_status: null,
      to_status: status,
      actor_id: author_id,
      reason: null,
      at: created_at,
      received_at: created_at,
    },
  ];
}

function createFieldDescriber(context: LabelContext, report: Report): DescribeField {
  const { t, getTerm, formatDateTime } = context;
  const descriptions: Record<string, FieldDescription> = {
    title: { label: t('reports.form.title') },
    description: { label: t('reports.form.description') },
    occurred_at: {
      label: t('reports.form.occurredAt'),
      formatValue: (timestamp) => formatDateTime(String(timestamp)),
    },
    site_id: {
      label: getTerm('site'),
      formatValue: (id) => getSiteName(context, String(id)),
    },
    lat: { label: t('reports.location.lat'), formatValue: formatDegrees },
    lng: { label: t('reports.location.lng'), formatValue: formatDegrees },
    likelihood: { label: t('reports.severity.likelihood') },
    consequence: { label: t('reports.severity.consequence') },
  };
  for (const field of findTemplateFields(context.config, report) ?? []) {
    descriptions[`answers.${field.key}`] = {
      label: field.label,
      formatValue: (answer) => formatAnswer(context, field, answer),
    };
  }
  return (field) => descriptions[field];
}

export function describeReportHistory(context: LabelContext, report: Report): HistorySource {
  const { t } = context;

  function describeEvent(event: StatusEvent): EventDescription | undefined {
    const transition = KNOWN_TRANSITIONS.find((name) => name === event.transition);
    if (!transition) return undefined;
    const title = t(`reportDetail.history.${transition}`);
    const isChainEmpty = event.to_status === 'approved' && transition !== 'approve';
    return {
      title: isChainEmpty ? t('reportDetail.history.withoutApproval', { title }) : title,
      appearance: transition === 'reject' ? REJECTED : undefined,
    };
  }

  function getEditTitle(changes: FieldChange[]): string | undefined {
    const [edit, ...otherEdits] = new Set(changes.map(classifyReportEdit));
    if (!edit || edit === 'content' || otherEdits.length > 0) return undefined;
    return t(`reportDetail.history.edits.${edit}`);
  }

  return {
    record: { ...report, status_events: listEvents(report) },
    describeEvent,
    describeField: createFieldDescriber(context, report),
    getEditTitle,
  };
}
