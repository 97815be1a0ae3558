/** The short name that people use for a record: the first eight hex digits of its id. */
export function formatReference(recordId: string): string {
  return `${recordId.slice(0, 4)}-${recordId.slice(4, 8)}`.toUpperCase();
}
