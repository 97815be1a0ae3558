import { z } from 'zod';
import { reportTypeSchema } from './config';
import { dateSchema, idSchema } from './primitives';
import { periodSchema } from './search';

export const insightsQuerySchema = periodSchema.safeExtend({ site_id: idSchema.optional() });
export type InsightsQuery = z.infer<typeof insightsQuerySchema>;

const reportInsightsSchema = z.object({
  total_count: z.int(),
  /** Oldest first. Weeks start on Monday, and those without a report are omitted. */
  weeks: z.array(
    z.object({ week_start: z.iso.date(), counts: z.record(reportTypeSchema, z.int()) }),
  ),
  /** Cells without a report are omitted. */
  matrix_cells: z.array(
    z.object({ likelihood: z.int(), consequence: z.int(), report_count: z.int() }),
  ),
  unrated_count: z.int(),
});
export type ReportInsights = z.infer<typeof reportInsightsSchema>;

/** The `earlier_` counts cover the actions raised before the period, and the others those in it. */
const actionInsightsSchema = z.object({
  raised_count: z.int(),
  open_count: z.int(),
  overdue_count: z.int(),
  earlier_open_count: z.int(),
  earlier_overdue_count: z.int(),
});
export type ActionInsights = z.infer<typeof actionInsightsSchema>;

const failedItemSchema = z.object({
  checklist_id: idSchema,
  checklist_name: z.string(),
  item_id: z.string(),
  item_text: z.string(),
  fail_count: z.int(),
});

const inspectionInsightsSchema = z.object({
  /** Includes ad hoc inspections, which have no date to meet. */
  completed_count: z.int(),
  on_time_count: z.int(),
  late_count: z.int(),
  overdue_count: z.int(),
  /** The ten items that failed most often, most frequent first. */
  failed_items: z.array(failedItemSchema),
});
export type InspectionInsights = z.infer<typeof inspectionInsightsSchema>;

/** The body of `GET /insights`. A section is null when the caller's role lacks its module. */
export const insightsSchema = z.object({
  /** The date in the tenant's time zone that decided what is overdue. */
  today: dateSchema,
  reports: reportInsightsSchema.nullable(),
  actions: actionInsightsSchema.nullable(),
  inspections: inspectionInsightsSchema.nullable(),
});
export type Insights = z.infer<typeof insightsSchema>;
