/** Formats a JSON array with one element per line, which is compact and still readable in a diff. */
export function formatJsonRows(rows: readonly object[]): string {
  return `[\n${rows.map((row) => JSON.stringify(row)).join(',\n')}\n]\n`;
}
