import {
  MAX_PHOTO_BYTES,
  photoFieldsSchema,
  photoSchema,
  type PhotoFields,
} from '@traccia/domain/sessions';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { getUser } from '../auth/authentication';
import type { AppDependencies } from '../dependencies';
import { ApiError } from '../http/ApiError';
import { idParamsSchema, noContentSchema } from '../http/schemas';
import type { ApiInstance } from '../http/server';
import { deletePhoto, readPhoto, savePhoto } from './service';

const MULTIPART_LIMITS = { files: 1, fileSize: MAX_PHOTO_BYTES, fields: 10, fieldSize: 100 };

async function readParts(request: FastifyRequest): Promise<Map<string, unknown>> {
  const parts = new Map<string, unknown>();
  try {
    for await (const part of request.parts({ limits: MULTIPART_LIMITS })) {
      parts.set(part.fieldname, part.type === 'file' ? await part.toBuffer() : part.value);
    }
  } catch (cause) {
    if (cause instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw new ApiError(413, 'payload_too_large', `file exceeds ${MAX_PHOTO_BYTES} bytes`);
    }
    const message = 'The body must be complete multipart/form-data with one file';
    throw new ApiError(400, 'invalid_request', message, { cause });
  }
  return parts;
}

async function readUpload(request: FastifyRequest): Promise<[PhotoFields, Buffer]> {
  const parts = await readParts(request);
  const fields = photoFieldsSchema.safeParse(Object.fromEntries(parts));
  if (!fields.success) throw new ApiError(400, 'invalid_request', z.prettifyError(fields.error));

  const image = parts.get('file');
  if (!Buffer.isBuffer(image)) throw new ApiError(400, 'invalid_request', 'file is missing');
  return [fields.data, image];
}

export function registerPhotoRoutes(app: ApiInstance, dependencies: AppDependencies): void {
  const onRequest = app.authenticateUser;

  app.put(
    '/photos/:id',
    {
      onRequest,
      schema: {
        summary: 'Upload a photo of a session',
        description:
          'multipart/form-data with `file` (JPEG or PNG), `sessionId`, `takenAt`, and optionally `lat` and `lon`.',
        params: idParamsSchema,
        response: { 200: photoSchema },
      },
    },
    async (request) => {
      const [fields, image] = await readUpload(request);
      return savePhoto(dependencies, getUser(request).id, request.params.id, fields, image);
    },
  );

  app.get(
    '/photos/:id',
    { onRequest, schema: { summary: 'Download a photo as JPEG', params: idParamsSchema } },
    async (request, reply) => {
      const jpeg = await readPhoto(dependencies, getUser(request).id, request.params.id);
      return reply.type('image/jpeg').send(jpeg);
    },
  );

  app.delete(
    '/photos/:id',
    {
      onRequest,
      schema: {
        summary: 'Delete a photo',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await deletePhoto(dependencies, getUser(request).id, request.params.id);
      return reply.code(204).send();
    },
  );
}
