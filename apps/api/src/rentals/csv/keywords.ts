import { splitSearchWords } from '@traccia/domain/resorts';

export interface Keywords<Value> {
  findValue(text: string): Value | undefined;
  /** One spelling of each value, for error messages. */
  suggestions: string[];
}

/** Ignores case, accents, spaces and punctuation: "Sci all-mountain" gives "sciallmountain". */
export function normalizeKeyword(text: string): string {
  return splitSearchWords(text.replaceAll('_', ' ')).join('');
}

/** Accepts each value's own name and its spellings, and suggests the first spelling. */
export function createKeywords<Value extends string>(
  spellingsByValue: Record<Value, [string, ...string[]]>,
): Keywords<Value> {
  const values = Object.keys(spellingsByValue) as Value[];
  const valuesByKeyword = new Map(
    values.flatMap((value) =>
      [value, ...spellingsByValue[value]].map((text) => [normalizeKeyword(text), value] as const),
    ),
  );
  return {
    findValue: (text) => valuesByKeyword.get(normalizeKeyword(text)),
    suggestions: values.map((value) => spellingsByValue[value][0]),
  };
}
