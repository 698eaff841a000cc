import { randomUUID } from 'node:crypto';
import { groupByEach } from '@traccia/domain/collections';

interface Identity {
  id: string;
  sourceKeys: string[];
}

/**
 * Gives each incoming record the id of the stored record that it shares most source keys with.
 * A stored id is given out once, so the larger part of a split slope keeps it. A new record keeps
 * its own id, with a suffix if that id is in use.
 */
export function assignStableIds<T extends Identity>(
  incoming: readonly T[],
  stored: readonly Identity[],
): T[] {
  const storedByKey = groupByEach(stored, ({ sourceKeys }) => sourceKeys);

  const candidates = incoming.flatMap((record) => {
    const matches = record.sourceKeys.flatMap((key) => storedByKey.get(key) ?? []);
    return [...new Set(matches)].map((match) => ({
      record,
      storedId: match.id,
      sharedKeyCount: matches.filter((other) => other === match).length,
    }));
  });

  const idByRecord = new Map<T, string>();
  const assignedIds = new Set<string>();
  for (const { record, storedId } of candidates.sort(
    (a, b) => b.sharedKeyCount - a.sharedKeyCount,
  )) {
    if (idByRecord.has(record) || assignedIds.has(storedId)) continue;
    idByRecord.set(record, storedId);
    assignedIds.add(storedId);
  }

  const usedIds = new Set(stored.map(({ id }) => id));
  return incoming.map((record) => {
    const newId = usedIds.has(record.id) ? `${record.id}-${randomUUID().slice(0, 8)}` : record.id;
    const id = idByRecord.get(record) ?? newId;
    usedIds.add(id);
    return { ...record, id };
  });
}
