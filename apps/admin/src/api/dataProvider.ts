import { splitSearchWords } from '@traccia/domain/resorts';
import type { DataProvider, GetListParams, Identifier, RaRecord } from 'react-admin';
import { sendRequest } from './sendRequest';

const collator = new Intl.Collator('it', { numeric: true });

function getRecordPath(resource: string, id: Identifier): string {
  return `/operator/${resource}/${encodeURIComponent(id)}`;
}

function matchesSearch(record: RaRecord, search: string): boolean {
  const texts = [record.name, record.valley, record.otherNames].flat();
  const text = splitSearchWords(texts.join(' ')).join('');
  return splitSearchWords(search).every((word) => text.includes(word));
}

/** Empty values come last in both directions. */
function compareValues(a: unknown, b: unknown, direction: 1 | -1): number {
  if (a === null || b === null) return Number(a === null) - Number(b === null);
  return direction * collator.compare(String(a), String(b));
}

/** The API filters by resort or season. Searching, sorting and paging happen here. */
async function getList<RecordType extends RaRecord>(
  resource: string,
  { filter, sort, pagination }: GetListParams,
): Promise<{ data: RecordType[]; total: number }> {
  const { q: search = '', ...query } = filter ?? {};
  const path = `/operator/${resource}?${new URLSearchParams(query)}`;
  const records = (await sendRequest<RecordType[]>('GET', path)).filter((record) =>
    matchesSearch(record, search),
  );
  if (sort) {
    const direction = sort.order === 'ASC' ? 1 : -1;
    records.sort((a, b) => compareValues(a[sort.field], b[sort.field], direction));
  }
  const { page, perPage } = pagination ?? { page: 1, perPage: records.length };
  return { data: records.slice((page - 1) * perPage, page * perPage), total: records.length };
}

export const dataProvider: DataProvider = {
  getList,

  getOne: async (resource, { id }) => ({
    data: await sendRequest('GET', getRecordPath(resource, id)),
  }),

  async getMany<RecordType extends RaRecord>(resource: string, { ids }: { ids: Identifier[] }) {
    const { data } = await getList<RecordType>(resource, {});
    return { data: data.filter(({ id }) => ids.includes(id)) };
  },

  getManyReference: (resource, { target, id, filter, ...params }) =>
    getList(resource, { ...params, filter: { ...filter, [target]: id } }),

  create: async (resource, { data }) => ({
    data: await sendRequest('POST', `/operator/${resource}`, data),
  }),

  update: async (resource, { id, data }) => ({
    data: await sendRequest('PUT', getRecordPath(resource, id), data),
  }),

  /** The one change that applies to many records is the status of lifts and slopes. */
  async updateMany(resource, { ids, data }) {
    await sendRequest('POST', `/operator/${resource}/status`, { ids, ...data });
    return { data: ids };
  },

  async delete(resource, { id, previousData }) {
    await sendRequest('DELETE', getRecordPath(resource, id));
    return { data: previousData! };
  },

  async deleteMany(resource, { ids }) {
    await Promise.all(ids.map((id) => sendRequest('DELETE', getRecordPath(resource, id))));
    return { data: ids };
  },
};
