import type { Checklist, Inspection, InspectionAnswer, Media } from '@toeboard/shared';

export interface ItemResult extends InspectionAnswer {
  /** Starts at 1. */
  number: number;
  text: string;
  media: Media[];
}

export type ResultRow = { id: string } & (
  | { type: 'heading'; section: 'failedItems' | 'otherItems' | 'allItems'; itemCount: number }
  | { type: 'failure'; item: ItemResult }
  | { type: 'group'; items: ItemResult[] }
  | { type: 'show_all'; itemCount: number }
);

/** The items on one card. More than this are collapsed, so that the history stays within reach. */
const GROUP_SIZE = 20;

/** Without `checklist`, whose version can be newer than the cached configuration, texts are empty. */
export function listItemResults(
  inspection: Inspection,
  checklist: Checklist | undefined,
): ItemResult[] {
  const items = checklist?.items ?? [];
  const indexesByItemId = new Map(items.map((item, index) => [item.id, index]));
  return inspection.answers
    .map((answer, answerIndex) => {
      const index = indexesByItemId.get(answer.item_id) ?? answerIndex;
      const media = inspection.media.filter(({ parent_id }) => parent_id === answer.id);
      return { ...answer, number: index + 1, text: items[index]?.text ?? '', media };
    })
    .sort((first, second) => first.number - second.number);
}

function buildGroupRows(items: ItemResult[]): ResultRow[] {
  return Array.from({ length: Math.ceil(items.length / GROUP_SIZE) }, (_, index) => ({
    type: 'group',
    id: `group/${index}`,
    items: items.slice(index * GROUP_SIZE, (index + 1) * GROUP_SIZE),
  }));
}

function buildFailureRows(items: ItemResult[]): ResultRow[] {
  if (items.length === 0) return [];
  return [
    { type: 'heading', id: 'failed', section: 'failedItems', itemCount: items.length },
    ...items.map((item): ResultRow => ({ type: 'failure', id: item.id, item })),
  ];
}

/** Failed items come first. While collapsed, only the other items with a note or media follow. */
export function buildResultRows(
  inspection: Inspection,
  checklist: Checklist | undefined,
  isExpanded: boolean,
): ResultRow[] {
  const items = listItemResults(inspection, checklist);
  const failureRows = buildFailureRows(items.filter(({ result }) => result === 'fail'));
  const otherItems = items.filter(({ result }) => result !== 'fail');
  if (otherItems.length === 0) return failureRows;

  const itemCount = otherItems.length;
  const shownItems =
    isExpanded || itemCount <= GROUP_SIZE
      ? otherItems
      : otherItems.filter(({ note, media }) => note !== null || media.length > 0);
  const section = failureRows.length > 0 ? 'otherItems' : 'allItems';
  const rows: ResultRow[] = [
    ...failureRows,
    { type: 'heading', id: 'other', section, itemCount },
    ...buildGroupRows(shownItems),
  ];
  if (shownItems.length < itemCount) rows.push({ type: 'show_all', id: 'show_all', itemCount });
  return rows;
}
