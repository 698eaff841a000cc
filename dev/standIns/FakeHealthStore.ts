import type { HealthAccess, HealthStore, SkiWorkout } from '@traccia/mobile/src/platform/health';

export class FakeHealthStore implements HealthStore {
  /** The user's answer to the permission prompt. */
  access: HealthAccess = 'granted';
  /** Workouts by session id. */
  readonly workouts = new Map<string, SkiWorkout>();

  async requestAccess(): Promise<HealthAccess> {
    return this.access;
  }

  async writeWorkout(workout: SkiWorkout): Promise<boolean> {
    if (this.access !== 'granted') return false;
    this.workouts.set(workout.sessionId, workout);
    return true;
  }

  async deleteWorkout(sessionId: string): Promise<void> {
    this.workouts.delete(sessionId);
  }
}
