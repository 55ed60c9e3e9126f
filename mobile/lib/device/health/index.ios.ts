import {
  AuthorizationStatus,
  authorizationStatusFor,
  CategoryValueSleepAnalysis,
  isHealthDataAvailable,
  queryCategorySamples,
  requestAuthorization,
  saveCategorySample,
} from "@kingstinct/react-native-healthkit";

import type { HealthStore } from "./types";

const SLEEP = "HKCategoryTypeIdentifierSleepAnalysis";
const MINDFUL = "HKCategoryTypeIdentifierMindfulSession";
const NO_LIMIT = 0;
const NOT_APPLICABLE = 0;

const { inBed, awake } = CategoryValueSleepAnalysis;

export const healthStore: HealthStore = {
  simulated: false,

  async connect() {
    if (!isHealthDataAvailable()) return "unavailable";
    await requestAuthorization({ toRead: [SLEEP], toShare: [MINDFUL] });
    // HealthKit never says that reading was refused: sleep then simply comes back empty.
    return "granted";
  },

  async readSleep(from, to) {
    // A query before the question has been asked crashes, as after restoring from a backup.
    if (authorizationStatusFor(MINDFUL) === AuthorizationStatus.notDetermined) return [];
    const samples = await queryCategorySamples(SLEEP, {
      limit: NO_LIMIT,
      filter: { date: { startDate: from, endDate: to } },
    });
    const asleep = samples.filter(({ value }) => value !== inBed && value !== awake);
    // A phone without a watch records time in bed alone.
    const best = asleep.length > 0 ? asleep : samples.filter(({ value }) => value === inBed);
    return best.map(({ startDate, endDate }) => ({ start: startDate, end: endDate }));
  },

  async writeMindful({ id, start, end }) {
    if (authorizationStatusFor(MINDFUL) !== AuthorizationStatus.sharingAuthorized) return false;
    // The library's typed `HKSyncIdentifier` is passed on unchanged, and HealthKit ignores it.
    const saved = await saveCategorySample(MINDFUL, NOT_APPLICABLE, start, end, {
      HKMetadataKeySyncIdentifier: id,
      HKMetadataKeySyncVersion: 1,
    });
    return saved !== undefined;
  },
};
