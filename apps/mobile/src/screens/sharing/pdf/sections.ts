import {
  formatReference,
  isActionOverdue,
  type CorrectiveAction,
  type Media,
} from '@toeboard/shared';
import { joinDetails } from '../../../i18n/formatters';
import { findUserName } from '../../../i18n/labelContext';
import {
  listHistoryItems,
  type ChangeDescription,
  type HistoryItem,
  type HistorySource,
} from '../../history/historyItems';
import { TONE_BY_STATUS } from '../../records/statusTones';
import type { DocumentContext } from './documentContext';
import { html, type Html } from './html';
import { renderChip, renderRows, renderSection } from './layout';

/** The embedded photos, then a line for each photo and for the videos that are not included. */
export function renderMedia({ t, photosById }: DocumentContext, media: Media[]): Html {
  const photos = media.flatMap(({ id }) => photosById.get(id) ?? []);
  const videoCount = media.filter(({ kind }) => kind === 'video').length;
  const figures: Html[] = [];
  const notes: string[] = [];
  for (const [index, photo] of photos.entries()) {
    const label = t('media.itemLabel.photo', { position: index + 1, total: photos.length });
    if ('dataUri' in photo) {
      figures.push(
        html`<figure>
          <img src="${photo.dataUri}" alt="${label}" />
          <figcaption>${label}</figcaption>
        </figure>`,
      );
    } else {
      notes.push(t(`sharing.pdf.omittedPhoto.${photo.omissionReason}`, { label }));
    }
  }
  if (videoCount > 0) notes.push(t('sharing.pdf.videos', { count: videoCount }));
  return html`<div class="photos">${figures}</div>
    ${notes.map((note) => html`<p class="secondary">${note}</p>`)}`;
}

/** `getSourceLabel` names the part of the record that an action was raised from. */
export function renderActions(
  context: DocumentContext,
  getSourceLabel?: (action: CorrectiveAction) => string | undefined,
): Html | null {
  const { t, actions, today, getTerm, formatDate } = context;
  if (actions.length === 0) return null;

  function renderAction(action: CorrectiveAction): Html {
    const { status, description, completion_note } = action;
    const details = joinDetails([
      formatReference(action.id),
      getSourceLabel?.(action),
      findUserName(context, action.owner_id),
      t('common.due', { date: formatDate(action.due_date) }),
    ]);
    const isWorkDone = status !== 'reopened' && completion_note !== null;
    return html`<tr>
      <td>
        <p><strong>${action.title}</strong></p>
        <p class="secondary">${details}</p>
        <p>${description}</p>
        ${isWorkDone && html`<p><strong>${t('sharing.pdf.workDone')}</strong> ${completion_note}</p>`}
      </td>
      <td class="status-column end">
        ${renderChip(t(`actions.status.${status}`), TONE_BY_STATUS[status])}
        ${isActionOverdue(action, today) && renderChip(t('actions.overdue'), 'danger')}
      </td>
    </tr>`;
  }

  return renderSection(getTerm('actions'), renderRows(actions.map(renderAction)));
}

function renderChange({ prefix, oldText, newText }: ChangeDescription): Html {
  const oldValue = oldText !== undefined && html`<span class="secondary">${oldText}</span> →`;
  return html`<p>${prefix} ${oldValue} ${newText}</p>`;
}

export function renderHistory(context: DocumentContext, source: HistorySource): Html {
  const { t, formatDateTime } = context;

  function renderItem({ at, title, actor_id, reason, changes }: HistoryItem): Html {
    const actorName = findUserName(context, actor_id);
    return html`<tr>
      <td class="label-column secondary">${formatDateTime(at)}</td>
      <td>
        <p>
          <strong>${title}</strong>
          ${actorName && html`<span class="secondary">· ${actorName}</span>`}
        </p>
        <p>${reason}</p>
        ${changes.map(renderChange)}
      </td>
    </tr>`;
  }

  return renderSection(t('history.title'), renderRows(listHistoryItems(t, source).map(renderItem)));
}
