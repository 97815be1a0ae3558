import { calculateRiskScore, type SeverityMatrix, type TemplateField } from '@toeboard/shared';
import type { z } from 'zod';

type Check<Value> = (value: Value, context: z.RefinementCtx) => void;

function addIssue(context: z.RefinementCtx, path: PropertyKey[], message: string): void {
  context.addIssue({ code: 'custom', path, message });
}

/** Reports each item that repeats an earlier one, compared by `property` if it is given. */
export function createUniquenessCheck<Item>(property?: keyof Item): Check<Item[]> {
  return (items, context) => {
    const seenValues = new Set<unknown>();
    items.forEach((item, index) => {
      const value = property ? item[property] : item;
      const path = property ? [index, property] : [index];
      if (seenValues.has(value)) addIssue(context, path, `duplicate value "${String(value)}"`);
      seenValues.add(value);
    });
  };
}

export function checkFieldOptions(field: TemplateField, context: z.RefinementCtx): void {
  if (field.kind === 'choice' && !field.options) {
    addIssue(context, ['options'], 'is required when kind is choice');
  }
  if (field.kind !== 'choice' && field.options) {
    addIssue(context, ['options'], `is not allowed when kind is ${field.kind}`);
  }
}

/** Each score from 1 to the matrix's highest must lie in exactly one band. */
export function checkBandCoverage(matrix: SeverityMatrix, context: z.RefinementCtx): void {
  // Coverage means nothing until the levels and each band are valid.
  if (context.issues.length > 0) return;
  const maxScore = calculateRiskScore(matrix.likelihood_levels, matrix.consequence_levels);
  const scores = Array.from({ length: maxScore }, (_, index) => index + 1);
  const countBands = (score: number): number =>
    matrix.bands.filter(({ min, max }) => min <= score && score <= max).length;

  const gaps = scores.filter((score) => countBands(score) === 0);
  const overlaps = scores.filter((score) => countBands(score) > 1);
  if (gaps.length > 0) addIssue(context, ['bands'], `no band covers score ${gaps.join(', ')}`);
  if (overlaps.length > 0) {
    addIssue(context, ['bands'], `more than one band covers score ${overlaps.join(', ')}`);
  }
}

interface ScheduleSections {
  sites: { key: string }[];
  checklists: { key: string }[];
  inspection_schedules: { site: string; checklist: string }[];
}

/** A site or checklist cannot be retired while a schedule still names it. */
export function checkScheduleKeys(file: ScheduleSections, context: z.RefinementCtx): void {
  file.inspection_schedules.forEach(({ site, checklist }, index) => {
    const path = ['inspection_schedules', index];
    if (!file.sites.some(({ key }) => key === site)) {
      addIssue(context, [...path, 'site'], `sites has no entry with key "${site}"`);
    }
    if (!file.checklists.some(({ key }) => key === checklist)) {
      addIssue(context, [...path, 'checklist'], `checklists has no entry with key "${checklist}"`);
    }
  });
}

export function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    // Intl and PostgreSQL disagree on the sign of a bare offset, and on abbreviations such as BST.
    return timeZone === 'UTC' || timeZone.includes('/');
  } catch {
    return false;
  }
}
