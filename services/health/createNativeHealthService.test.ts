import * as HealthKitModule from '@kingstinct/react-native-healthkit';
import { Platform } from 'react-native';
import * as HealthConnectModule from 'react-native-health-connect';

import { createNativeHealthService } from './createNativeHealthService';
import { UNKNOWN_ACTIVITY } from './HealthService';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  AuthorizationRequestStatus: { unknown: 0, shouldRequest: 1, unnecessary: 2 },
  getRequestStatusForAuthorization: jest.fn(),
  isHealthDataAvailable: jest.fn(),
  queryStatisticsForQuantity: jest.fn(),
  queryWorkoutSamples: jest.fn(),
  requestAuthorization: jest.fn(),
}));
jest.mock('react-native-health-connect', () => ({
  SdkAvailabilityStatus: { SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED: 2, SDK_AVAILABLE: 3 },
  aggregateRecord: jest.fn(),
  getSdkStatus: jest.fn(),
  initialize: jest.fn(),
  requestPermission: jest.fn(),
}));

const HealthKit = jest.mocked(HealthKitModule);
const HealthConnect = jest.mocked(HealthConnectModule);
const service = createNativeHealthService();

// DST starts on this day in the tests' time zone, so it lasts 23 hours.
const DAY = new Date('2027-03-14T21:00:00.000Z');
const DAY_START = '2027-03-14T05:00:00.000Z';
const DAY_END = '2027-03-15T04:00:00.000Z';

function describeHealthKit() {
  beforeEach(() => {
    HealthKit.isHealthDataAvailable.mockReturnValue(true);
    HealthKit.getRequestStatusForAuthorization.mockResolvedValue(2);
    HealthKit.queryStatisticsForQuantity.mockResolvedValue({
      sumQuantity: { quantity: 4200.4, unit: 'count' },
      sources: [],
    });
    HealthKit.queryWorkoutSamples.mockResolvedValue([
      { duration: { quantity: 1200, unit: 's' } },
      { duration: { quantity: 610, unit: 's' } },
    ] as never);
  });

  it('requests read access only', async () => {
    HealthKit.requestAuthorization.mockResolvedValue(true);
    expect(await service.requestPermission()).toBe('granted');
    expect(HealthKit.requestAuthorization).toHaveBeenCalledWith({
      toRead: ['HKQuantityTypeIdentifierStepCount', 'HKWorkoutTypeIdentifier'],
    });
  });

  it('denies permission when HealthKit is unavailable', async () => {
    HealthKit.isHealthDataAvailable.mockReturnValue(false);
    expect(await service.requestPermission()).toBe('denied');
  });

  it('returns the steps and the summed workout minutes', async () => {
    expect(await service.readDailyActivity(DAY)).toEqual({ steps: 4200, workoutMinutes: 30 });
  });

  it('queries the local calendar day', async () => {
    await service.readDailyActivity(DAY);
    expect(HealthKit.queryStatisticsForQuantity.mock.lastCall?.[2]?.filter?.date).toMatchObject({
      startDate: new Date(DAY_START),
      endDate: new Date(DAY_END),
    });
  });

  it('runs no query before authorization was requested', async () => {
    HealthKit.getRequestStatusForAuthorization.mockResolvedValue(1);
    expect(await service.readDailyActivity(DAY)).toEqual(UNKNOWN_ACTIVITY);
    expect(HealthKit.queryStatisticsForQuantity).not.toHaveBeenCalled();
  });

  it('reports the empty result of a denial as unknown', async () => {
    HealthKit.queryStatisticsForQuantity.mockResolvedValue({ sources: [] });
    HealthKit.queryWorkoutSamples.mockResolvedValue([]);
    expect(await service.readDailyActivity(DAY)).toEqual(UNKNOWN_ACTIVITY);
  });

  it('reports unknown while the phone is locked', async () => {
    HealthKit.queryStatisticsForQuantity.mockRejectedValue(new Error('Database inaccessible'));
    HealthKit.queryWorkoutSamples.mockRejectedValue(new Error('Database inaccessible'));
    expect(await service.readDailyActivity(DAY)).toEqual(UNKNOWN_ACTIVITY);
  });
}

function describeHealthConnect() {
  const dataOrigins = ['com.example.pedometer'];

  function mockAggregates(steps: object, workouts: object | Error) {
    HealthConnect.aggregateRecord.mockImplementation(async ({ recordType }) => {
      const result = recordType === 'Steps' ? steps : workouts;
      if (result instanceof Error) throw result;
      return result as never;
    });
  }

  beforeEach(() => {
    HealthConnect.getSdkStatus.mockResolvedValue(3);
    HealthConnect.initialize.mockResolvedValue(true);
    mockAggregates(
      { COUNT_TOTAL: 4200, dataOrigins },
      { EXERCISE_DURATION_TOTAL: { inSeconds: 1810 }, dataOrigins },
    );
  });

  it('requests read access only', async () => {
    HealthConnect.requestPermission.mockImplementation(async (permissions) => permissions);
    expect(await service.requestPermission()).toBe('granted');
    expect(HealthConnect.requestPermission).toHaveBeenCalledWith([
      { accessType: 'read', recordType: 'Steps' },
      { accessType: 'read', recordType: 'ExerciseSession' },
    ]);
  });

  it('denies permission when steps are not granted', async () => {
    HealthConnect.requestPermission.mockResolvedValue([
      { accessType: 'read', recordType: 'ExerciseSession' },
    ]);
    expect(await service.requestPermission()).toBe('denied');
  });

  it('does not initialize a provider that needs an update', async () => {
    HealthConnect.getSdkStatus.mockResolvedValue(2);
    expect(await service.requestPermission()).toBe('denied');
    expect(HealthConnect.initialize).not.toHaveBeenCalled();
  });

  it('returns the steps and the workout minutes', async () => {
    expect(await service.readDailyActivity(DAY)).toEqual({ steps: 4200, workoutMinutes: 30 });
  });

  it('queries the local calendar day', async () => {
    await service.readDailyActivity(DAY);
    expect(HealthConnect.aggregateRecord).toHaveBeenCalledWith({
      recordType: 'Steps',
      timeRangeFilter: { operator: 'between', startTime: DAY_START, endTime: DAY_END },
    });
  });

  it('reports 0 without a data origin as unknown', async () => {
    mockAggregates(
      { COUNT_TOTAL: 0, dataOrigins: [] },
      { EXERCISE_DURATION_TOTAL: { inSeconds: 0 }, dataOrigins: [] },
    );
    expect(await service.readDailyActivity(DAY)).toEqual(UNKNOWN_ACTIVITY);
  });

  it('returns the steps when only the workout read is refused', async () => {
    mockAggregates({ COUNT_TOTAL: 900, dataOrigins }, new Error('SecurityException'));
    expect(await service.readDailyActivity(DAY)).toEqual({ steps: 900, workoutMinutes: null });
  });

  it('reports unknown when initialization fails', async () => {
    HealthConnect.initialize.mockRejectedValue(new Error('Service not available'));
    expect(await service.readDailyActivity(DAY)).toEqual(UNKNOWN_ACTIVITY);
  });
}

if (Platform.OS === 'ios') describe('HealthKit', describeHealthKit);
else describe('Health Connect', describeHealthConnect);
