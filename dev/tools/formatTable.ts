/** Aligns `rows` in columns: the first to the left and the others to the right. */
export function formatTable(rows: readonly (readonly string[])[]): string {
  const getWidth = (column: number): number =>
    Math.max(...rows.map((row) => row[column]?.length ?? 0));
  return rows
    .map((row) =>
      row
        .map((cell, column) =>
          column === 0 ? cell.padEnd(getWidth(0)) : cell.padStart(getWidth(column)),
        )
        .join('  ')
        .trimEnd(),
    )
    .join('\n');
}
