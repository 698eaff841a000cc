export interface SkiWorkout {
  sessionId: string;
  startT: number;
  endT: number;
  distanceM: number;
}

export type HealthAccess = 'granted' | 'denied' | 'unavailable';

export interface HealthStore {
  requestAccess(): Promise<HealthAccess>;
  /** Idempotent per `sessionId`. Resolves whether the workout was written. */
  writeWorkout(workout: SkiWorkout): Promise<boolean>;
  deleteWorkout(sessionId: string): Promise<void>;
}
