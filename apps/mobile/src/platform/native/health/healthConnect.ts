import {
  deleteRecordsByUuids,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  insertRecords,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';
import type { HealthStore } from '../../health';
import { getDistanceRecordId, toDistanceRecord, toExerciseSessionRecord } from './healthMappers';

/** Resolves false when Health Connect is not installed or needs an update. */
async function initializeClient(): Promise<boolean> {
  return (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE && initialize();
}

async function listWritableRecordTypes(): Promise<string[]> {
  const permissions = (await initializeClient()) ? await getGrantedPermissions() : [];
  return permissions
    .filter(({ accessType }) => accessType === 'write')
    .map(({ recordType }) => recordType);
}

/** The exercise permission decides access. The distance record is added when it is allowed too. */
export function createHealthConnectStore(): HealthStore {
  return {
    async requestAccess() {
      if (!(await initializeClient())) return 'unavailable';
      await requestPermission([
        { accessType: 'write', recordType: 'ExerciseSession' },
        { accessType: 'write', recordType: 'Distance' },
      ]);
      return (await listWritableRecordTypes()).includes('ExerciseSession') ? 'granted' : 'denied';
    },

    async writeWorkout(workout) {
      const recordTypes = await listWritableRecordTypes();
      if (!recordTypes.includes('ExerciseSession')) return false;
      // One call takes records of one type only.
      await insertRecords([toExerciseSessionRecord(workout)]);
      if (recordTypes.includes('Distance')) {
        await insertRecords([toDistanceRecord(workout)]);
      }
      return true;
    },

    async deleteWorkout(sessionId) {
      const recordTypes = await listWritableRecordTypes();
      if (recordTypes.includes('ExerciseSession')) {
        await deleteRecordsByUuids('ExerciseSession', [], [sessionId]);
      }
      if (recordTypes.includes('Distance')) {
        await deleteRecordsByUuids('Distance', [], [getDistanceRecordId(sessionId)]);
      }
    },
  };
}
