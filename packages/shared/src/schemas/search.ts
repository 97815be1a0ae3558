import { z } from 'zod';
import { LIMITS } from '../limits';
import { reportTypeSchema } from './config';
import { actionStatusSchema } from './correctiveAction';
import { inspectionStatusSchema } from './inspection';
import { createTextSchema, dateSchema, idSchema } from './primitives';
import { recordTableSchema } from './recordBase';
import type { TableRecord } from './records';
import { reportStatusSchema } from './report';

const MAX_RISK_SCORE = 25;

const flagSchema = z.stringbool({ truthy: ['true'], falsy: ['false'] });
// Coercion alone would read a blank value as 0, which omits every unrated report.
const riskScoreSchema = z.preprocess(
  (value) => (String(value).trim() === '' ? NaN : Number(value)),
  z
    .int({ error: `must be a whole number from 0 to ${MAX_RISK_SCORE}` })
    .min(0)
    .max(MAX_RISK_SCORE),
);
const statusSchema = z.enum([
  ...reportStatusSchema.options,
  ...inspectionStatusSchema.options,
  ...actionStatusSchema.options,
]);

/** Both dates are inclusive and in the tenant's time zone. A missing date leaves that end open. */
export const periodSchema = z
  // Strict, because an ignored misspelt filter would match every record.
  .strictObject({ start_date: dateSchema.optional(), end_date: dateSchema.optional() })
  .refine(({ start_date, end_date }) => !start_date || !end_date || start_date <= end_date, {
    path: ['end_date'],
    error: 'must not be before start_date',
  });
export type Period = z.infer<typeof periodSchema>;

/** Parses a query string. A filter on a field that the table lacks matches no record. */
export const searchFilterSchema = periodSchema.safeExtend({
  search_text: createTextSchema(LIMITS.textLength).optional(),
  status: statusSchema.optional(),
  type: reportTypeSchema.optional(),
  site_id: idSchema.optional(),
  owner_id: idSchema.optional(),
  /** Selects the actions raised from a report or an inspection, or the source of an action. */
  linked_record_id: idSchema.optional(),
  is_mine: flagSchema.optional(),
  is_overdue: flagSchema.optional(),
  min_risk_score: riskScoreSchema.optional(),
  max_risk_score: riskScoreSchema.optional(),
  severity_label: createTextSchema(LIMITS.textLength).min(1).optional(),
});
export type SearchFilter = z.infer<typeof searchFilterSchema>;
export type SearchQuery = SearchFilter & { cursor?: string };

export const SEARCH_PAGE_SIZE = 50;

/** One page of `GET /records/{table}`, newest first. */
export interface SearchPage {
  records: TableRecord[];
  next_cursor: string | null;
}

export const exportTableSchema = z.enum([...recordTableSchema.options, 'inspection_answers']);
export type ExportTable = z.infer<typeof exportTableSchema>;
