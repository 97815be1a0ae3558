/** Aligns `columns` of `rows` under a header line, for a terminal. */
export function formatTable<Row>(columns: (keyof Row & string)[], rows: Row[]): string {
  const lines = [
    columns.map((column) => column.toUpperCase()),
    ...rows.map((row) => columns.map((column) => String(row[column]))),
  ];
  const widths = columns.map((_, index) =>
    Math.max(...lines.map((cells) => cells[index]?.length ?? 0)),
  );
  const formatLine = (cells: string[]): string =>
    cells.map((cell, index) => cell.padEnd(widths[index] ?? 0)).join('  ');
  return lines.map((cells) => formatLine(cells).trimEnd()).join('\n');
}
