import {
  type Photo,
  photoSchema,
  type SessionChanges,
  sessionChangesSchema,
  sessionTrackSchema,
  type SessionUpload,
  type SyncedSession,
  syncedSessionSchema,
} from '@traccia/domain/sessions';
import { fromByteArray, toByteArray } from 'base64-js';
import type { SavedPhoto } from '../../db/repositories/photoRepository';
import type { RouteRecord } from '../../db/repositories/routeRepository';
import type { SessionRecord } from '../../db/repositories/sessionRepository';
import type { ApiClient } from '../api/ApiClient';

/** A track or a photo is several hundred kilobytes, and mountain networks are slow. */
const TRANSFER_TIMEOUT_MS = 120_000;

/** The session and photo routes. Every request fails unless `userId` is the signed-in user. */
export class SessionApi {
  private readonly transferOptions: { userId: string; timeoutMs: number };

  constructor(
    private readonly api: ApiClient,
    private readonly userId: string,
  ) {
    this.transferOptions = { userId, timeoutMs: TRANSFER_TIMEOUT_MS };
  }

  uploadSession(session: SessionRecord, route: RouteRecord): Promise<SyncedSession> {
    if (route.track === null) throw new Error(`No track for session ${session.id}`);
    const body: SessionUpload = {
      startedAt: new Date(session.startT).toISOString(),
      endedAt: new Date(session.endT).toISOString(),
      pauses: [...route.pauses],
      trim: route.trim,
      source: session.source,
      hasMockLocations: session.hasMockLocation,
      deviceTimeZone: session.timeZone,
      track: fromByteArray(route.track),
    };
    return this.api.requestJson('PUT', `/sessions/${session.id}`, syncedSessionSchema, {
      ...this.transferOptions,
      body,
    });
  }

  uploadPhoto(photo: SavedPhoto, file: Blob): Promise<Photo> {
    const body = new FormData();
    body.append('sessionId', photo.sessionId);
    body.append('takenAt', new Date(photo.takenT).toISOString());
    if (photo.lat !== null && photo.lon !== null) {
      body.append('lat', String(photo.lat));
      body.append('lon', String(photo.lon));
    }
    body.append('file', file, `${photo.id}.jpg`);
    return this.api.requestJson('PUT', `/photos/${photo.id}`, photoSchema, {
      ...this.transferOptions,
      body,
    });
  }

  deleteSession(sessionId: string): Promise<void> {
    return this.api.send('DELETE', `/sessions/${sessionId}`, { userId: this.userId });
  }

  deletePhoto(photoId: string): Promise<void> {
    return this.api.send('DELETE', `/photos/${photoId}`, { userId: this.userId });
  }

  fetchChanges(cursor: number): Promise<SessionChanges> {
    const path = `/sessions/changes?cursor=${cursor}`;
    return this.api.requestJson('GET', path, sessionChangesSchema, this.transferOptions);
  }

  async fetchTrack(sessionId: string): Promise<Uint8Array> {
    const path = `/sessions/${sessionId}/track`;
    const response = await this.api.requestJson(
      'GET',
      path,
      sessionTrackSchema,
      this.transferOptions,
    );
    return toByteArray(response.track);
  }

  fetchPhoto(photoId: string): Promise<Uint8Array> {
    return this.api.requestBytes(`/photos/${photoId}`, this.transferOptions);
  }
}
