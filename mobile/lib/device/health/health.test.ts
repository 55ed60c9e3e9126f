import * as healthKit from "@kingstinct/react-native-healthkit";
import * as healthConnect from "react-native-health-connect";

import type { HealthStore } from "./types";

jest.mock("@kingstinct/react-native-healthkit", () => ({
  AuthorizationStatus: { notDetermined: 0, sharingDenied: 1, sharingAuthorized: 2 },
  CategoryValueSleepAnalysis: { inBed: 0, awake: 2 },
  authorizationStatusFor: jest.fn(),
  isHealthDataAvailable: jest.fn(),
  queryCategorySamples: jest.fn(),
  requestAuthorization: jest.fn(),
  saveCategorySample: jest.fn(),
}));
jest.mock("react-native-health-connect", () => ({
  ...jest.requireActual("react-native-health-connect/src/constants"),
  ...jest.requireActual("react-native-health-connect/src/types/metadata.types"),
  getGrantedPermissions: jest.fn(),
  getSdkStatus: jest.fn(),
  initialize: jest.fn(),
  insertRecords: jest.fn(),
  readRecords: jest.fn(),
  requestPermission: jest.fn(),
}));

const hour = (count: number) => new Date(count * 3_600_000);
const session = { id: "night", start: hour(1), end: hour(2) };

beforeEach(() => jest.resetAllMocks());

describe("HealthKit", () => {
  const store: HealthStore = jest.requireActual("./index.ios.ts").healthStore;
  const kit = jest.mocked(healthKit);
  const sleepFrom = (...values: number[]) => {
    const samples = values.map((value) => ({ value, startDate: hour(value), endDate: hour(9) }));
    kit.queryCategorySamples.mockResolvedValue(samples as never);
    return store.readSleep(hour(0), hour(9)).then((spans) => spans.map(({ start }) => start));
  };

  test("asks for sleep and mindful minutes alone, where there is a store", async () => {
    expect(await store.connect()).toBe("unavailable");
    kit.isHealthDataAvailable.mockReturnValue(true);
    expect(await store.connect()).toBe("granted");
    expect(kit.requestAuthorization.mock.calls.flat()).toEqual([
      {
        toRead: ["HKCategoryTypeIdentifierSleepAnalysis"],
        toShare: ["HKCategoryTypeIdentifierMindfulSession"],
      },
    ]);
  });

  test("reads time asleep, or time in bed when that is all there is", async () => {
    kit.authorizationStatusFor.mockReturnValue(1);
    expect(await sleepFrom(0, 1, 2, 3, 4, 5)).toEqual([1, 3, 4, 5].map(hour));
    expect(await sleepFrom(0, 2)).toEqual([hour(0)]);
    expect(kit.queryCategorySamples.mock.calls[0]![1].limit).toBe(0);
  });

  test("neither queries before asking, nor writes when refused", async () => {
    kit.authorizationStatusFor.mockReturnValueOnce(0).mockReturnValueOnce(1);
    expect([await sleepFrom(1), await store.writeMindful(session)]).toEqual([[], false]);
    expect(kit.queryCategorySamples).not.toHaveBeenCalled();
    expect(kit.saveCategorySample).not.toHaveBeenCalled();
  });

  test("writes under HealthKit's own sync keys", async () => {
    kit.authorizationStatusFor.mockReturnValue(2);
    kit.saveCategorySample.mockResolvedValue({} as never);
    expect(await store.writeMindful(session)).toBe(true);
    expect(kit.saveCategorySample).toHaveBeenCalledWith(
      "HKCategoryTypeIdentifierMindfulSession",
      0,
      session.start,
      session.end,
      { HKMetadataKeySyncIdentifier: "night", HKMetadataKeySyncVersion: 1 },
    );
  });
});

describe("Health Connect", () => {
  const store: HealthStore = jest.requireActual("./index.ts").healthStore;
  const connect = jest.mocked(healthConnect);
  const sleep = { accessType: "read", recordType: "SleepSession" } as const;
  const mindful = { accessType: "write", recordType: "MindfulnessSession" } as const;
  const from = (start: number) => ({ startTime: hour(start).toJSON(), endTime: hour(9).toJSON() });

  beforeEach(() => {
    connect.getSdkStatus.mockResolvedValue(3);
    connect.initialize.mockResolvedValue(true);
    connect.requestPermission.mockResolvedValue([]);
    connect.getGrantedPermissions.mockResolvedValue([sleep, mindful]);
  });

  test.each([
    [[sleep], "granted"],
    [[mindful], "withoutSleep"],
    [[], "denied"],
  ])("with %j, connecting is %s", async (granted, access) => {
    connect.getGrantedPermissions.mockResolvedValue(granted);
    expect(await store.connect()).toBe(access);
  });

  test("a device without mindfulness still connects, and one needing an update is left alone", async () => {
    connect.requestPermission.mockResolvedValueOnce([sleep]).mockRejectedValueOnce(new Error());
    expect(await store.connect()).toBe("granted");
    connect.getSdkStatus.mockResolvedValue(2);
    connect.initialize.mockClear();
    expect(await store.connect()).toBe("unavailable");
    expect(connect.initialize).not.toHaveBeenCalled();
  });

  test("reads the stages of sleep, or the whole session when it has none", async () => {
    const stages = [1, 2, 3, 4, 7].map((stage) => ({ ...from(stage), stage }));
    connect.readRecords.mockResolvedValue({ records: [{ ...from(0), stages }, from(8)] } as never);
    const spans = await store.readSleep(hour(0), hour(9));
    expect(spans.map(({ start }) => start)).toEqual([2, 4, 8].map(hour));
  });

  test("writes under the reflection's id, and does nothing once permission is withdrawn", async () => {
    expect(await store.writeMindful(session)).toBe(true);
    connect.getGrantedPermissions.mockResolvedValue([]);
    expect(await store.writeMindful(session)).toBe(false);
    expect(await store.readSleep(hour(0), hour(9))).toEqual([]);
    expect(connect.insertRecords.mock.calls.flat(2)).toMatchObject([
      { endTime: hour(2).toJSON(), metadata: { clientRecordId: "night", clientRecordVersion: 1 } },
    ]);
  });
});
