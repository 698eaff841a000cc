import type { AuthResult } from '@traccia/domain/accounts';
import { type Resort, resortListSchema } from '@traccia/domain/resorts';
import { type TrailMap, trailMapSchema } from '@traccia/domain/trailMaps';
import type { CaughtMail } from '../api/mailCatcher';
import { API_URL_KEY } from './storageKeys';

/** `npm run dev` sets the variable. A test has an API of its own and sets the key. */
export const API_URL = localStorage.getItem(API_URL_KEY) ?? process.env.EXPO_PUBLIC_API_URL ?? '';

/** The control panel's requests, which work while the phone is offline. */
async function requestJson<Result>(path: string, body?: object): Promise<Result> {
  const response = await fetch(`${API_URL}${path}`, {
    cache: 'no-store',
    ...(body && {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    }),
  });
  if (!response.ok) throw new Error(`${path} responded with status ${response.status}`);
  return response.json();
}

export const devApiClient = {
  getTime: () => requestJson<{ time: number }>('/dev/clock'),
  advanceTo: (time: number) => requestJson<{ time: number }>('/dev/clock', { time }),
  getInbox: () => requestJson<CaughtMail[]>('/dev/inbox'),
  createLogin: (username: string) => requestJson<AuthResult>(`/dev/logins/${username}`, {}),
  getResorts: async (): Promise<Resort[]> => resortListSchema.parse(await requestJson('/resorts')),
  getTrailMap: async (resortId: string): Promise<TrailMap> =>
    trailMapSchema.parse(await requestJson(`/resorts/${resortId}/trail-map`)),
};
