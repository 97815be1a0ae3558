import {
  createRequiredTextSchema,
  credentialsSchema,
  fieldKindSchema,
  latitudeSchema,
  LIMITS,
  longitudeSchema,
  moduleSchema,
  reportTypeSchema,
  roleSchema,
  severityMatrixSchema,
  terminologyKeySchema,
} from '@toeboard/shared';
import { z } from 'zod';
import { WEEKDAYS } from '../schedules/recurrence';
import {
  checkBandCoverage,
  checkFieldOptions,
  checkScheduleKeys,
  createUniquenessCheck,
  isTimeZone,
} from './tenantFileChecks';

const textSchema = createRequiredTextSchema(1, LIMITS.textLength);

const keySchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,63}$/, {
  error: 'must be 1 to 64 letters, digits, hyphens or underscores, starting with a letter or digit',
});

const slugSchema = z.string().regex(/^[a-z0-9][a-z0-9-]{0,63}$/, {
  error: 'must be 1 to 64 lower-case letters, digits or hyphens, starting with a letter or digit',
});

const moduleListSchema = z.array(moduleSchema).superRefine(createUniquenessCheck());

const siteSchema = z.strictObject({
  key: keySchema,
  name: textSchema,
  lat: latitudeSchema,
  lng: longitudeSchema,
});

const fieldSchema = z
  .strictObject({
    key: keySchema,
    label: textSchema,
    kind: fieldKindSchema,
    required: z.boolean().default(false),
    options: z.array(textSchema).min(1).superRefine(createUniquenessCheck()).optional(),
  })
  .superRefine(checkFieldOptions);

const bandSchema = z
  .strictObject({
    min: z.int().min(1),
    max: z.int().min(1),
    label: textSchema,
    colour: z
      .string({ error: "must be a hex colour in quotes, such as '#ff7875'" })
      .regex(/^#[0-9a-f]{6}$/i),
  })
  .refine(({ min, max }) => min <= max, { path: ['max'], error: 'must not be less than min' });

const matrixSchema = z
  .strictObject({ ...severityMatrixSchema.shape, bands: z.array(bandSchema) })
  .superRefine(checkBandCoverage);

const checklistSchema = z.strictObject({
  key: keySchema,
  name: textSchema,
  items: z
    .array(z.strictObject({ id: keySchema, text: textSchema }))
    .min(1)
    .max(LIMITS.checklistItemCount)
    .superRefine(createUniquenessCheck('id')),
});

const scheduleBaseSchema = z.strictObject({
  key: keySchema,
  checklist: keySchema,
  site: keySchema,
  assignee: credentialsSchema.shape.email,
});

const scheduleSchema = z.discriminatedUnion('frequency', [
  scheduleBaseSchema.extend({ frequency: z.literal('daily') }),
  scheduleBaseSchema.extend({
    frequency: z.literal('weekly'),
    weekdays: z.array(z.enum(WEEKDAYS)).min(1).superRefine(createUniquenessCheck()),
  }),
  scheduleBaseSchema.extend({
    frequency: z.literal('monthly'),
    day_of_month: z.int().min(1).max(31),
  }),
]);

/** Unknown keys are errors, so that a misspelt one cannot silently drop a setting. */
const sectionsSchema = z.strictObject({
  slug: slugSchema,
  name: textSchema,
  time_zone: z.string().refine(isTimeZone, { error: 'must be a time zone such as Europe/London' }),
  modules: moduleListSchema,
  role_modules: z.partialRecord(roleSchema, moduleListSchema).default({}),
  terminology: z.partialRecord(terminologyKeySchema, textSchema).default({}),
  sites: z.array(siteSchema).min(1).superRefine(createUniquenessCheck('key')),
  form_templates: z.record(
    reportTypeSchema,
    z.array(fieldSchema).max(LIMITS.templateFieldCount).superRefine(createUniquenessCheck('key')),
  ),
  severity_matrix: matrixSchema,
  approval_chains: z.record(reportTypeSchema, z.array(roleSchema.exclude(['worker']))),
  checklists: z.array(checklistSchema).superRefine(createUniquenessCheck('key')).default([]),
  inspection_schedules: z
    .array(scheduleSchema)
    .superRefine(createUniquenessCheck('key'))
    .default([]),
});

export const tenantFileSchema = sectionsSchema.superRefine(checkScheduleKeys);

/** A tenant file as it is written. */
export type TenantFile = z.input<typeof tenantFileSchema>;

/** A valid tenant file, with its defaults filled in. */
export type ParsedTenantFile = z.output<typeof tenantFileSchema>;
