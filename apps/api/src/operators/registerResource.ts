import { operatorListQuerySchema, type OperatorListQuery } from '@traccia/domain/operators';
import { z } from 'zod';
import { ApiError } from '../http/ApiError';
import { noContentSchema } from '../http/schemas';
import type { ApiInstance } from '../http/server';

/** A kind of record that the admin tool lists and edits. */
export interface OperatorResource<Input, Output> {
  path: string;
  /** Singular, for summaries and error messages. */
  noun: string;
  idSchema: z.ZodType<string>;
  inputSchema: z.ZodType<Input>;
  outputSchema: z.ZodType<Output>;
  list(query: OperatorListQuery): Promise<Output[]>;
  find(id: string): Promise<Output | null>;
  /** Returns the new record's id. */
  create?(input: Input): Promise<string>;
  /** `update` and `delete` receive a record that `find` returned. */
  update(record: Output, input: Input): Promise<unknown>;
  delete?(record: Output): Promise<unknown>;
}

/** Registers the REST routes of `resource`. Lists are small, so the client sorts and pages them. */
export function registerResource<Input, Output>(
  app: ApiInstance,
  resource: OperatorResource<Input, Output>,
): void {
  const { path, noun, create, delete: deleteRecord } = resource;
  const params = z.object({ id: resource.idSchema });
  const body: z.ZodType = resource.inputSchema;
  const outputSchema: z.ZodType = resource.outputSchema;

  async function getRecord(id: string): Promise<Output> {
    const record = await resource.find(id);
    if (!record) throw new ApiError(404, 'not_found', `No ${noun} has the id "${id}"`);
    return record;
  }

  app.get(
    path,
    {
      schema: {
        summary: `List ${noun}s`,
        querystring: operatorListQuerySchema,
        response: { 200: z.array(outputSchema) },
      },
    },
    (request) => resource.list(request.query),
  );

  app.get(
    `${path}/:id`,
    { schema: { summary: `Get a ${noun}`, params, response: { 200: outputSchema } } },
    (request) => getRecord(request.params.id),
  );

  app.put(
    `${path}/:id`,
    { schema: { summary: `Update a ${noun}`, params, body, response: { 200: outputSchema } } },
    async (request) => {
      await resource.update(await getRecord(request.params.id), request.body as Input);
      return getRecord(request.params.id);
    },
  );

  if (create) {
    app.post(
      path,
      { schema: { summary: `Create a ${noun}`, body, response: { 201: outputSchema } } },
      async (request, reply) => {
        const record = await getRecord(await create(request.body as Input));
        return reply.code(201).send(record);
      },
    );
  }

  if (deleteRecord) {
    app.delete(
      `${path}/:id`,
      { schema: { summary: `Delete a ${noun}`, params, response: { 204: noContentSchema } } },
      async (request, reply) => {
        await deleteRecord(await getRecord(request.params.id));
        return reply.code(204).send();
      },
    );
  }
}
