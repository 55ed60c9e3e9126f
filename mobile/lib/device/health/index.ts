// Android's Health Connect. iOS and the browser have their own files.
import {
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  insertRecords,
  MindfulnessSessionType,
  type Permission,
  readRecords,
  RecordingMethod,
  requestPermission,
  SdkAvailabilityStatus,
  SleepStageType,
} from "react-native-health-connect";

import type { HealthStore } from "./types";

const READ_SLEEP: Permission = { accessType: "read", recordType: "SleepSession" };
const WRITE_MINDFUL: Permission = { accessType: "write", recordType: "MindfulnessSession" };
// Health Connect's STAGE_TYPE_AWAKE_IN_BED, which the library does not name.
const AWAKE_IN_BED = 7;
const NOT_SLEEP: number[] = [SleepStageType.AWAKE, SleepStageType.OUT_OF_BED, AWAKE_IN_BED];

async function isReady(): Promise<boolean> {
  return (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE && initialize();
}

async function may({ accessType, recordType }: Permission): Promise<boolean> {
  if (!(await isReady())) return false;
  const granted = await getGrantedPermissions();
  return granted.some((held) => held.accessType === accessType && held.recordType === recordType);
}

export const healthStore: HealthStore = {
  simulated: false,

  async connect() {
    if (!(await isReady())) return "unavailable";
    await requestPermission([READ_SLEEP]);
    // Some devices have no mindfulness records, and that must not cost them sleep data.
    await requestPermission([WRITE_MINDFUL]).catch(() => []);
    if (await may(READ_SLEEP)) return "granted";
    return (await may(WRITE_MINDFUL)) ? "withoutSleep" : "denied";
  },

  async readSleep(from, to) {
    if (!(await may(READ_SLEEP))) return [];
    const { records } = await readRecords("SleepSession", {
      timeRangeFilter: {
        operator: "between",
        startTime: from.toISOString(),
        endTime: to.toISOString(),
      },
    });
    return records
      .flatMap<{ startTime: string; endTime: string }>((session) =>
        session.stages?.length
          ? session.stages.filter(({ stage }) => !NOT_SLEEP.includes(stage))
          : session,
      )
      .map(({ startTime, endTime }) => ({ start: new Date(startTime), end: new Date(endTime) }));
  },

  async writeMindful({ id, start, end }) {
    if (!(await may(WRITE_MINDFUL))) return false;
    await insertRecords([
      {
        recordType: "MindfulnessSession",
        mindfulnessSessionType: MindfulnessSessionType.UNGUIDED,
        startTime: start.toISOString(),
        endTime: end.toISOString(),
        metadata: {
          clientRecordId: id,
          clientRecordVersion: 1,
          recordingMethod: RecordingMethod.RECORDING_METHOD_ACTIVELY_RECORDED,
        },
      },
    ]);
    return true;
  },
};
