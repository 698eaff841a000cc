import {
  AuthorizationStatus,
  authorizationStatusFor,
  deleteObjects,
  isHealthDataAvailable,
  requestAuthorization,
  saveQuantitySample,
  saveWorkoutSample,
  WorkoutActivityType,
} from '@kingstinct/react-native-healthkit';
import type { HealthStore } from '../../health';
import { getDistanceRecordId, toHealthKitMetadata } from './healthMappers';

const WORKOUT_TYPE = 'HKWorkoutTypeIdentifier';
const DISTANCE_TYPE = 'HKQuantityTypeIdentifierDistanceDownhillSnowSports';
type SampleType = typeof WORKOUT_TYPE | typeof DISTANCE_TYPE;

function canWrite(type: SampleType): boolean {
  return (
    isHealthDataAvailable() &&
    authorizationStatusFor(type) === AuthorizationStatus.sharingAuthorized
  );
}

async function deleteSample(type: SampleType, recordId: string): Promise<void> {
  if (canWrite(type)) {
    await deleteObjects(type, {
      metadata: { withMetadataKey: 'HKMetadataKeySyncIdentifier', value: recordId },
    });
  }
}

/** The workout permission decides access. The distance sample is added when it is allowed too. */
export function createHealthKitStore(): HealthStore {
  return {
    async requestAccess() {
      if (!isHealthDataAvailable()) return 'unavailable';
      // This resolves true whenever the prompt completes, whatever the answer.
      await requestAuthorization({ toShare: [WORKOUT_TYPE, DISTANCE_TYPE] });
      return canWrite(WORKOUT_TYPE) ? 'granted' : 'denied';
    },

    async writeWorkout({ sessionId, startT, endT, distanceM }) {
      if (!canWrite(WORKOUT_TYPE)) return false;
      const startDate = new Date(startT);
      const endDate = new Date(endT);
      // Samples passed to this call would get the workout's sync identifier instead of their own.
      await saveWorkoutSample(
        WorkoutActivityType.downhillSkiing,
        [],
        startDate,
        endDate,
        { distance: distanceM },
        toHealthKitMetadata(sessionId),
      );
      if (canWrite(DISTANCE_TYPE)) {
        const metadata = toHealthKitMetadata(getDistanceRecordId(sessionId));
        await saveQuantitySample(DISTANCE_TYPE, 'm', distanceM, startDate, endDate, metadata);
      }
      return true;
    },

    async deleteWorkout(sessionId) {
      await deleteSample(WORKOUT_TYPE, sessionId);
      await deleteSample(DISTANCE_TYPE, getDistanceRecordId(sessionId));
    },
  };
}
