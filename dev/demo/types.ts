import type {
  ChecklistItem,
  Module,
  ReportType,
  Role,
  SeverityMatrix,
  Site,
  TemplateField,
  TerminologyKey,
} from '@toeboard/shared';

/** The content of a file for `npm run admin -- tenant apply`. */
export interface TenantFile {
  slug: string;
  name: string;
  time_zone: string;
  modules: Module[];
  role_modules?: Partial<Record<Role, Module[]>>;
  terminology?: Partial<Record<TerminologyKey, string>>;
  sites: Omit<Site, 'id' | 'active'>[];
  form_templates: Record<ReportType, TemplateField[]>;
  severity_matrix: SeverityMatrix;
  approval_chains: Record<ReportType, Exclude<Role, 'worker'>[]>;
  checklists: { key: string; name: string; items: Omit<ChecklistItem, 'order'>[] }[];
}

export interface UserInput {
  tenantSlug: string;
  email: string;
  name: string;
  role: Role;
  password: string;
}
