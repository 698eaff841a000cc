import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import DataLoader from 'dataloader';
import type { FastifyReply } from 'fastify';
import { LRUCache } from 'lru-cache';
import type { Database } from '../db/database';
import {
  createResortNotFoundError,
  findResortRevisions,
  getResortListRevision,
} from './repository';

const MAX_CACHE_BYTES = 64 * 1024 * 1024;
/** The requests of one turn of the event loop share a query, and no result outlives it. */
const BATCH_OPTIONS = { cache: false, batchScheduleFn: setImmediate };
const compressWithGzip = promisify(gzip);

type ContentLoader = () => Promise<unknown>;

interface CachedResponse {
  json: Buffer;
  gzippedJson: Buffer;
  etag: string;
}

async function encodeResponse(content: unknown): Promise<CachedResponse> {
  const json = Buffer.from(JSON.stringify(content));
  const etag = `W/"${createHash('sha1').update(json).digest('base64url')}"`;
  return { json, gzippedJson: await compressWithGzip(json), etag };
}

/**
 * Keeps public responses serialised and compressed. A key includes the revision that the database
 * holds for the content, so an entry is never out of date, whichever instance wrote last.
 */
export class ResponseCache {
  private readonly responses = new LRUCache<string, CachedResponse, ContentLoader>({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: ({ json, gzippedJson }) => json.length + gzippedJson.length,
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _stale, { context: load }) => encodeResponse(await load()),
  });

  private readonly listRevision = new DataLoader<'list', string>(async (keys) => {
    const revision = await getResortListRevision(this.db);
    return keys.map(() => revision);
  }, BATCH_OPTIONS);

  private readonly resortRevisions = new DataLoader<string, number>(async (resortIds) => {
    const revisions = await findResortRevisions(this.db, resortIds);
    return resortIds.map((id) => revisions.get(id) ?? createResortNotFoundError(id));
  }, BATCH_OPTIONS);

  constructor(private readonly db: Database) {}

  async sendResortList(reply: FastifyReply, load: ContentLoader): Promise<void> {
    await this.send(reply, `list@${await this.listRevision.load('list')}`, load);
  }

  /** `contentName` tells apart the responses of one resort. An unknown resort throws a 404. */
  async sendResortContent(
    reply: FastifyReply,
    resortId: string,
    contentName: string,
    load: ContentLoader,
  ): Promise<void> {
    const revision = await this.resortRevisions.load(resortId);
    await this.send(reply, `${resortId}/${contentName}@${revision}`, load);
  }

  /** Concurrent requests for a missing `key` share one call of `load`. */
  private async send(reply: FastifyReply, key: string, load: ContentLoader): Promise<void> {
    const { json, gzippedJson, etag } = await this.responses.forceFetch(key, { context: load });
    const acceptsGzip = /\bgzip\b/.test(reply.request.headers['accept-encoding'] ?? '');
    if (acceptsGzip) reply.header('content-encoding', 'gzip');
    await reply
      .type('application/json; charset=utf-8')
      .headers({ etag, vary: 'accept-encoding, origin', 'cache-control': 'no-cache' })
      .send(acceptsGzip ? gzippedJson : json);
  }
}
