import type { Resort } from './schemas';

type SearchableResort = Pick<Resort, 'name' | 'otherNames' | 'valley'>;

/** Lowercase words without accents or apostrophes: "Sauze d’Oulx" gives "sauze" and "doulx". */
export function splitSearchWords(text: string): string[] {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’‘`´]/g, '')
    .replace(/ß/g, 'ss')
    .split(/[\s.,/()–-]+/)
    .filter((word) => word !== '');
}

/** The resorts, in their given order, whose names and valley contain every word of `query`. */
export function searchResorts<T extends SearchableResort>(
  resorts: readonly T[],
  query: string,
): T[] {
  const queryWords = splitSearchWords(query);
  return resorts.filter(({ name, otherNames, valley }) => {
    // Joining a name's words lets "valgardena" find "Val Gardena".
    const names = [name, ...otherNames, valley].map((text) => splitSearchWords(text).join(''));
    return queryWords.every((word) => names.some((text) => text.includes(word)));
  });
}
