import { cameraSchema } from '@traccia/domain/conditions';
import { cameraInputSchema } from '@traccia/domain/operators';
import { z } from 'zod';
import { findCamera, findCameras } from '../conditions/cameraRepository';
import type { AppDependencies } from '../dependencies';
import type { ApiInstance } from '../http/server';
import { assertResortExists } from '../resorts/repository';
import { registerResource } from './registerResource';

export function registerCameraRoutes(app: ApiInstance, { db }: AppDependencies): void {
  registerResource(app, {
    path: '/cameras',
    noun: 'camera',
    idSchema: z.string(),
    inputSchema: cameraInputSchema,
    outputSchema: cameraSchema,
    list: ({ resortId }) => findCameras(db, resortId),
    find: (id) => findCamera(db, id),

    async create(input) {
      await assertResortExists(db, input.resortId);
      const { id } = await db
        .insertInto('cameras')
        .values(input)
        .returning('id')
        .executeTakeFirstOrThrow();
      return id;
    },

    async update({ id }, input) {
      await assertResortExists(db, input.resortId);
      await db.updateTable('cameras').set(input).where('id', '=', id).execute();
    },

    delete: ({ id }) => db.deleteFrom('cameras').where('id', '=', id).execute(),
  });
}
