import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  checklistSchema,
  formTemplateSchema,
  tenantConfigSchema,
  type TenantConfig,
} from '@toeboard/shared';
import { z } from 'zod';
import type { EntityState } from '../../storage/entityStorage';

/** Template and checklist versions accumulate, so each has its own row: Android caps a row at 2 MB. */
export const configPartSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('base'),
    value: tenantConfigSchema.omit({ form_templates: true, checklists: true }),
  }),
  z.object({ kind: z.literal('form_template'), value: formTemplateSchema }),
  z.object({ kind: z.literal('checklist'), value: checklistSchema }),
]);
type ConfigPart = z.infer<typeof configPartSchema>;

function splitConfig({
  form_templates,
  checklists,
  ...base
}: TenantConfig): Record<string, ConfigPart> {
  const parts: Record<string, ConfigPart> = { base: { kind: 'base', value: base } };
  for (const value of form_templates) {
    parts[`form_template/${value.report_type}/${value.version}`] = { kind: 'form_template', value };
  }
  for (const value of checklists) {
    parts[`checklist/${value.id}/${value.version}`] = { kind: 'checklist', value };
  }
  return parts;
}

export function joinConfig(partsById: Record<string, ConfigPart>): TenantConfig | null {
  if (partsById.base?.kind !== 'base') return null;
  const parts = Object.values(partsById);
  return {
    ...partsById.base.value,
    form_templates: parts.flatMap((part) => (part.kind === 'form_template' ? [part.value] : [])),
    checklists: parts.flatMap((part) => (part.kind === 'checklist' ? [part.value] : [])),
  };
}

const initialState: EntityState<ConfigPart> = { entities: {} };

export const { reducer: configReducer, actions: configActions } = createSlice({
  name: 'config',
  initialState,
  reducers: {
    configReceived(state, action: PayloadAction<TenantConfig>) {
      state.entities = splitConfig(action.payload);
    },
  },
});
