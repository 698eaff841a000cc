import * as HealthConnect from 'react-native-health-connect';
import { createHealthConnectStore } from './healthConnect';

jest.mock('react-native-health-connect', () => ({
  ...jest.requireActual('react-native-health-connect'),
  deleteRecordsByUuids: jest.fn(),
  getGrantedPermissions: jest.fn(),
  getSdkStatus: jest.fn(),
  initialize: jest.fn(),
  insertRecords: jest.fn(),
  requestPermission: jest.fn(),
}));

const library = jest.mocked(HealthConnect);
const { DeviceType, ExerciseType, RecordingMethod, SdkAvailabilityStatus } = HealthConnect;
const startTime = '2027-01-09T08:00:00.000Z';
const endTime = '2027-01-09T15:00:00.000Z';
const workout = {
  sessionId: 's1',
  startT: Date.parse(startTime),
  endT: Date.parse(endTime),
  distanceM: 42_300,
};

function grantRecordTypes(...recordTypes: HealthConnect.RecordType[]) {
  library.getGrantedPermissions.mockResolvedValue(
    recordTypes.map((recordType) => ({ accessType: 'write', recordType })),
  );
}

beforeEach(() => {
  jest.resetAllMocks();
  library.getSdkStatus.mockResolvedValue(SdkAvailabilityStatus.SDK_AVAILABLE);
  library.initialize.mockResolvedValue(true);
  grantRecordTypes('ExerciseSession', 'Distance');
});

describe('requestAccess', () => {
  it('asks to write two types and to read none', async () => {
    expect(await createHealthConnectStore().requestAccess()).toBe('granted');
    expect(library.requestPermission).toHaveBeenCalledWith([
      { accessType: 'write', recordType: 'ExerciseSession' },
      { accessType: 'write', recordType: 'Distance' },
    ]);
  });

  it('is denied when only the distance permission is granted', async () => {
    grantRecordTypes('Distance');
    expect(await createHealthConnectStore().requestAccess()).toBe('denied');
  });

  it.each([
    SdkAvailabilityStatus.SDK_UNAVAILABLE,
    SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED,
  ])('is unavailable with SDK status %d', async (status) => {
    library.getSdkStatus.mockResolvedValue(status);
    expect(await createHealthConnectStore().requestAccess()).toBe('unavailable');
  });
});

describe('writeWorkout', () => {
  it('inserts a skiing session and a distance record in separate calls', async () => {
    const metadata = {
      recordingMethod: RecordingMethod.RECORDING_METHOD_ACTIVELY_RECORDED,
      device: { type: DeviceType.TYPE_PHONE },
    };

    expect(await createHealthConnectStore().writeWorkout(workout)).toBe(true);

    expect(library.insertRecords).toHaveBeenNthCalledWith(1, [
      {
        recordType: 'ExerciseSession',
        exerciseType: ExerciseType.SKIING,
        startTime,
        endTime,
        metadata: { ...metadata, clientRecordId: 's1' },
      },
    ]);
    expect(library.insertRecords).toHaveBeenNthCalledWith(2, [
      {
        recordType: 'Distance',
        distance: { value: 42_300, unit: 'meters' },
        startTime,
        endTime,
        metadata: { ...metadata, clientRecordId: 's1-distance' },
      },
    ]);
  });

  it('omits the distance record without its permission', async () => {
    grantRecordTypes('ExerciseSession');
    expect(await createHealthConnectStore().writeWorkout(workout)).toBe(true);
    expect(library.insertRecords).toHaveBeenCalledTimes(1);
  });

  it('resolves false when Health Connect is not installed', async () => {
    library.getSdkStatus.mockResolvedValue(SdkAvailabilityStatus.SDK_UNAVAILABLE);
    expect(await createHealthConnectStore().writeWorkout(workout)).toBe(false);
    expect(library.insertRecords).not.toHaveBeenCalled();
  });
});

describe('deleteWorkout', () => {
  it('deletes both records by client record id', async () => {
    await createHealthConnectStore().deleteWorkout('s1');
    expect(library.deleteRecordsByUuids.mock.calls).toEqual([
      ['ExerciseSession', [], ['s1']],
      ['Distance', [], ['s1-distance']],
    ]);
  });
});
