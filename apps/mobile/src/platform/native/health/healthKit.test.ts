import * as HealthKit from '@kingstinct/react-native-healthkit';
import { createHealthKitStore } from './healthKit';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  AuthorizationStatus: { sharingDenied: 1, sharingAuthorized: 2 },
  WorkoutActivityType: { downhillSkiing: 61 },
  authorizationStatusFor: jest.fn(),
  deleteObjects: jest.fn(),
  isHealthDataAvailable: jest.fn(),
  requestAuthorization: jest.fn(),
  saveQuantitySample: jest.fn(),
  saveWorkoutSample: jest.fn(),
}));

const library = jest.mocked(HealthKit);
const WORKOUT_TYPE = 'HKWorkoutTypeIdentifier';
const DISTANCE_TYPE = 'HKQuantityTypeIdentifierDistanceDownhillSnowSports';
const startDate = new Date('2027-01-09T08:00:00Z');
const endDate = new Date('2027-01-09T15:00:00Z');
const workout = { sessionId: 's1', startT: +startDate, endT: +endDate, distanceM: 42_300 };

function authorizeTypes(...types: string[]) {
  library.authorizationStatusFor.mockImplementation((type) => (types.includes(type) ? 2 : 1));
}

beforeEach(() => {
  jest.resetAllMocks();
  library.isHealthDataAvailable.mockReturnValue(true);
  library.requestAuthorization.mockResolvedValue(true);
  authorizeTypes(WORKOUT_TYPE, DISTANCE_TYPE);
});

describe('requestAccess', () => {
  it('asks to write two types and to read none', async () => {
    expect(await createHealthKitStore().requestAccess()).toBe('granted');
    expect(library.requestAuthorization).toHaveBeenCalledWith({
      toShare: [WORKOUT_TYPE, DISTANCE_TYPE],
    });
  });

  it('is denied when the prompt completes without the workout permission', async () => {
    authorizeTypes(DISTANCE_TYPE);
    expect(await createHealthKitStore().requestAccess()).toBe('denied');
  });

  it('is unavailable on a device without HealthKit', async () => {
    library.isHealthDataAvailable.mockReturnValue(false);
    expect(await createHealthKitStore().requestAccess()).toBe('unavailable');
  });
});

describe('writeWorkout', () => {
  it('saves a downhill skiing workout with the session id as its sync identifier', async () => {
    expect(await createHealthKitStore().writeWorkout(workout)).toBe(true);
    expect(library.saveWorkoutSample).toHaveBeenCalledWith(
      HealthKit.WorkoutActivityType.downhillSkiing,
      [],
      startDate,
      endDate,
      { distance: 42_300 },
      { HKMetadataKeySyncIdentifier: 's1', HKMetadataKeySyncVersion: 1 },
    );
  });

  it('saves a distance sample for the activity totals', async () => {
    await createHealthKitStore().writeWorkout(workout);
    expect(library.saveQuantitySample).toHaveBeenCalledWith(
      DISTANCE_TYPE,
      'm',
      42_300,
      startDate,
      endDate,
      { HKMetadataKeySyncIdentifier: 's1-distance', HKMetadataKeySyncVersion: 1 },
    );
  });

  it('omits the distance sample without its permission', async () => {
    authorizeTypes(WORKOUT_TYPE);
    expect(await createHealthKitStore().writeWorkout(workout)).toBe(true);
    expect(library.saveQuantitySample).not.toHaveBeenCalled();
  });

  it('resolves false without the workout permission', async () => {
    authorizeTypes();
    expect(await createHealthKitStore().writeWorkout(workout)).toBe(false);
    expect(library.saveWorkoutSample).not.toHaveBeenCalled();
  });
});

describe('deleteWorkout', () => {
  it('deletes the workout and the sample by sync identifier', async () => {
    await createHealthKitStore().deleteWorkout('s1');
    expect(library.deleteObjects.mock.calls).toEqual([
      [WORKOUT_TYPE, { metadata: { withMetadataKey: 'HKMetadataKeySyncIdentifier', value: 's1' } }],
      [
        DISTANCE_TYPE,
        { metadata: { withMetadataKey: 'HKMetadataKeySyncIdentifier', value: 's1-distance' } },
      ],
    ]);
  });
});
