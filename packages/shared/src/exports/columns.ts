import { formatReference } from '../rules/reference';
import type { TenantConfig } from '../schemas/config';
import type { Media } from '../schemas/media';
import type { RecordBase } from '../schemas/recordBase';
import type { Cell } from './cells';

export interface ExportContext {
  config: TenantConfig;
  /** The current date in the tenant's time zone. */
  today: string;
  /** The server's address, without a trailing slash. */
  baseUrl: string;
}

export type Column<Row> = [header: string, getCell: (row: Row) => Cell];

export const IDENTITY_COLUMNS: Column<RecordBase>[] = [
  ['reference', ({ id }) => formatReference(id)],
  ['id', ({ id }) => id],
];

export function createFieldColumns<Field extends string>(
  ...fields: Field[]
): Column<Record<NoInfer<Field>, Cell>>[] {
  return fields.map((field) => [field, (row) => row[field]]);
}

/** The id in `field`, such as `site_id`, and beside it the name, as `site_name`. */
export function createNameColumns<Field extends string>(
  field: Field,
  entities: { id: string; name: string }[],
): Column<Record<NoInfer<Field>, string | null>>[] {
  const nameById = new Map<string | null, string>(entities.map(({ id, name }) => [id, name]));
  return [
    [field, (row) => row[field]],
    [`${field.replace(/_id$/, '')}_name`, (row) => nameById.get(row[field])],
  ];
}

/** Lists only the files that have arrived. */
export function formatMediaUrls(media: Media[], baseUrl: string): string {
  return media
    .filter((item) => item.upload_state === 'uploaded')
    .map(({ id }) => `${baseUrl}/media/${id}`)
    .join(' ');
}

export function createMetadataColumns({ baseUrl }: ExportContext): Column<RecordBase>[] {
  return [
    ['media_urls', ({ media }) => formatMediaUrls(media, baseUrl)],
    ...createFieldColumns('created_at', 'received_at', 'updated_at'),
  ];
}
