export function hasUniqueValues(values: readonly (string | number)[]): boolean {
  return new Set(values).size === values.length;
}
