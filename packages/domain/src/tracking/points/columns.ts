/** Returns `column`, or a longer copy of it when it has room for fewer than `length` values. */
export function growColumn(column: Float64Array, length: number): Float64Array {
  if (column.length >= length) return column;
  const grownColumn = new Float64Array(Math.max(length, 2 * column.length));
  grownColumn.set(column);
  return grownColumn;
}
