import { z } from 'zod';
import { idSchema } from './primitives';
import { roleSchema, userSummarySchema } from './user';

export const moduleSchema = z.enum(['reports', 'inspections', 'actions']);
export type Module = z.infer<typeof moduleSchema>;

export const reportTypeSchema = z.enum(['incident', 'near_miss', 'observation']);
export type ReportType = z.infer<typeof reportTypeSchema>;

/** The labels that a tenant can replace with its own. */
export const terminologyKeySchema = z.enum([
  ...reportTypeSchema.options,
  ...roleSchema.options,
  'site',
  'action',
  'actions',
  'inspection',
  'inspections',
]);
export type TerminologyKey = z.infer<typeof terminologyKeySchema>;

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

const tenantSchema = z.object({
  id: idSchema,
  slug: z.string(),
  name: z.string(),
  time_zone: z.string(),
  terminology: z.record(z.string(), z.string()),
  modules: z.array(moduleSchema),
  role_modules: z.partialRecord(roleSchema, z.array(moduleSchema)),
});
export type Tenant = z.infer<typeof tenantSchema>;

const siteSchema = z.object({
  id: idSchema,
  key: z.string(),
  name: z.string(),
  lat: latitudeSchema,
  lng: longitudeSchema,
  active: z.boolean(),
});
export type Site = z.infer<typeof siteSchema>;

export const fieldKindSchema = z.enum(['text', 'number', 'choice', 'date', 'bool']);
export type FieldKind = z.infer<typeof fieldKindSchema>;

const templateFieldSchema = z.object({
  key: z.string(),
  label: z.string(),
  kind: fieldKindSchema,
  required: z.boolean(),
  options: z.array(z.string()).optional(),
});
export type TemplateField = z.infer<typeof templateFieldSchema>;

export const formTemplateSchema = z.object({
  id: idSchema,
  report_type: reportTypeSchema,
  version: z.int(),
  fields: z.array(templateFieldSchema),
});
export type FormTemplate = z.infer<typeof formTemplateSchema>;

const severityBandSchema = z.object({
  min: z.int(),
  max: z.int(),
  label: z.string(),
  colour: z.string(),
});
export type SeverityBand = z.infer<typeof severityBandSchema>;

export const severityMatrixSchema = z.object({
  likelihood_levels: z.int().min(3).max(5),
  consequence_levels: z.int().min(3).max(5),
  bands: z.array(severityBandSchema),
});
export type SeverityMatrix = z.infer<typeof severityMatrixSchema>;

const approvalChainSchema = z.object({
  report_type: reportTypeSchema,
  steps: z.array(roleSchema),
});
export type ApprovalChain = z.infer<typeof approvalChainSchema>;

const checklistItemSchema = z.object({ id: z.string(), text: z.string(), order: z.int() });
export type ChecklistItem = z.infer<typeof checklistItemSchema>;

/** Every version of a checklist has the same `id`. */
export const checklistSchema = z.object({
  id: idSchema,
  key: z.string(),
  name: z.string(),
  version: z.int(),
  items: z.array(checklistItemSchema),
  active: z.boolean(),
});
export type Checklist = z.infer<typeof checklistSchema>;

/** The body of `GET /config`. Templates and checklists are listed in every version. */
export const tenantConfigSchema = z.object({
  tenant: tenantSchema,
  sites: z.array(siteSchema),
  form_templates: z.array(formTemplateSchema),
  checklists: z.array(checklistSchema),
  severity_matrix: severityMatrixSchema,
  approval_chains: z.array(approvalChainSchema),
  users: z.array(userSummarySchema),
});
export type TenantConfig = z.infer<typeof tenantConfigSchema>;
