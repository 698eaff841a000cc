import type { DistanceRecord, ExerciseSessionRecord } from 'react-native-health-connect';
import type { SkiWorkout } from '../../health';

// Values of Health Connect's enums. Importing them would load its native module on iOS too.
const EXERCISE_TYPE_SKIING = 61;
const RECORDING_METHOD_ACTIVELY_RECORDED = 1;
const DEVICE_TYPE_PHONE = 2;

/** Both stores replace an entry that has the same id, so a retry adds no duplicate. */
export function getDistanceRecordId(sessionId: string): string {
  return `${sessionId}-distance`;
}

/**
 * The library hands metadata keys to HealthKit unchanged. The raw values of these two constants
 * equal their names, as Health exports show, although the library's types shorten them.
 */
export function toHealthKitMetadata(recordId: string): {
  HKMetadataKeySyncIdentifier: string;
  HKMetadataKeySyncVersion: number;
} {
  return { HKMetadataKeySyncIdentifier: recordId, HKMetadataKeySyncVersion: 1 };
}

function toIntervalRecord(
  { startT, endT }: SkiWorkout,
  clientRecordId: string,
): Pick<DistanceRecord, 'startTime' | 'endTime' | 'metadata'> {
  return {
    startTime: new Date(startT).toISOString(),
    endTime: new Date(endT).toISOString(),
    metadata: {
      clientRecordId,
      recordingMethod: RECORDING_METHOD_ACTIVELY_RECORDED,
      device: { type: DEVICE_TYPE_PHONE },
    },
  };
}

export function toExerciseSessionRecord(workout: SkiWorkout): ExerciseSessionRecord {
  return {
    recordType: 'ExerciseSession',
    exerciseType: EXERCISE_TYPE_SKIING,
    ...toIntervalRecord(workout, workout.sessionId),
  };
}

export function toDistanceRecord(workout: SkiWorkout): DistanceRecord {
  return {
    recordType: 'Distance',
    distance: { value: workout.distanceM, unit: 'meters' },
    ...toIntervalRecord(workout, getDistanceRecordId(workout.sessionId)),
  };
}
