import pg from 'pg';

/** By the condition names in PostgreSQL's table of error codes. */
const SQL_STATE_BY_CONDITION = {
  invalid_parameter_value: '22023',
  invalid_catalog_name: '3D000',
  insufficient_privilege: '42501',
  undefined_table: '42P01',
} as const;

export function hasSqlState(
  error: unknown,
  condition: keyof typeof SQL_STATE_BY_CONDITION,
): boolean {
  return error instanceof pg.DatabaseError && error.code === SQL_STATE_BY_CONDITION[condition];
}
