import { type BlockPlan, EMPTY_PLAN } from "@habit-coach/core/blocking/plan";
import * as system from "react-native-device-activity";

import { enforce } from "./screenTime";

jest.mock("react-native-device-activity", () => ({
  userDefaultsRemove: jest.fn(),
  cleanUpAfterActivity: jest.fn(),
  stopMonitoring: jest.fn(),
  resetBlocks: jest.fn(),
  blockSelection: jest.fn(),
  setFamilyActivitySelectionId: jest.fn(),
  configureActions: jest.fn(),
  startMonitoring: jest.fn(),
  // A token here is one letter an app.
  union: (...both: { activitySelectionToken: string }[]) => ({
    familyActivitySelection: [
      ...new Set(both.flatMap((one) => [...one.activitySelectionToken])),
    ].join(""),
  }),
  activitySelectionMetadata: (one: { activitySelectionToken: string }) => ({
    applicationCount: one.activitySelectionToken.length,
    categoryCount: 0,
  }),
}));

const mocked = jest.mocked(system);
const friday = (time: string): number => Date.parse(`2027-03-05T${time}`);
const work = { id: "work", token: "X", days: [5], start: "09:00", end: "17:00" };
const planOf = (...schedules: BlockPlan["schedules"]): BlockPlan => ({ ...EMPTY_PLAN, schedules });

/** The blocklist that a monitor's stored actions leave when run at `time`. */
function afterCallback(monitor: number, callback: string, time: number): string[] {
  const [name] = mocked.startMonitoring.mock.calls[monitor]!;
  const stored = mocked.configureActions.mock.calls.find(
    ([one]) => one.activityName === name && one.callbackName === callback,
  )!;
  const tokens = new Map(
    mocked.setFamilyActivitySelectionId.mock.calls.map(([one]) => [
      one.id,
      one.familyActivitySelection,
    ]),
  );
  let list = ["stale"];
  for (const action of stored[0].actions) {
    if (time < (action.neverTriggerBefore?.getTime() ?? 0)) continue;
    if (action.type === "resetBlocks") list = [];
    if (action.type === "blockSelection") list.push(tokens.get(action.familyActivitySelectionId)!);
  }
  return list;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Date, "now").mockReturnValue(friday("08:50"));
});

test("with the app closed, overlapping blocks keep their union until a lapse", async () => {
  const now = { token: "Y", startsAt: friday("08:50"), endsAt: friday("09:20") };
  const week = 7 * 86_400_000;
  expect(await enforce({ schedules: [work], now, lapsesAt: friday("12:00") + week })).toBeNull();
  expect(mocked.blockSelection.mock.calls).toEqual([[{ activitySelectionId: "selection-1" }]]);
  expect(afterCallback(0, "intervalDidStart", friday("09:00"))).toEqual(["X", "Y"]);
  expect(afterCallback(1, "intervalDidEnd", friday("09:20"))).toEqual(["X"]);
  expect(afterCallback(0, "intervalDidEnd", friday("17:00"))).toEqual([]);
  expect(afterCallback(0, "intervalDidStart", friday("09:00") + week)).toEqual(["X"]);
  expect(afterCallback(2, "intervalDidStart", friday("12:00") + week)).toEqual([]);
  expect(afterCallback(0, "intervalDidStart", friday("09:00") + 2 * week)).toEqual([]);
});

test("Saturday night ends on weekday 1, and an everyday schedule takes one monitor", async () => {
  await enforce(
    planOf(
      { ...work, days: [6], start: "22:00", end: "07:00" },
      { ...work, days: [0, 1, 2, 3, 4, 5, 6] },
    ),
  );
  expect(mocked.startMonitoring.mock.calls.map(([, schedule]) => schedule)).toEqual([
    { intervalStart: { hour: 9, minute: 0 }, intervalEnd: { hour: 17, minute: 0 }, repeats: true },
    {
      intervalStart: { weekday: 7, hour: 22, minute: 0 },
      intervalEnd: { weekday: 1, hour: 7, minute: 0 },
      repeats: true,
    },
  ]);
});

test.each([
  ["too-many-apps", [{ ...work, token: "X".repeat(51) }]],
  ["failed", [{ ...work, token: "" }]],
  ["too-short", [work, { ...work, token: "Y", start: "09:05" }]],
  [
    "too-many-schedules",
    ["10", "12", "14", "16"].map((hour) => ({
      ...work,
      days: [1, 2, 3, 4, 5],
      start: `${hour}:00`,
      end: `${hour}:30`,
    })),
  ],
])("%s is refused before anything is monitored", async (problem, schedules) => {
  expect(await enforce(planOf(...schedules))).toBe(problem);
  expect(mocked.startMonitoring).not.toHaveBeenCalled();
});

test("a refused monitor leaves no shield up", async () => {
  jest.spyOn(console, "warn").mockImplementation(() => {});
  mocked.startMonitoring.mockRejectedValueOnce(new Error("refused"));
  expect(await enforce(planOf({ ...work, start: "08:00" }))).toBe("failed");
  expect(mocked.resetBlocks.mock.invocationCallOrder.at(-1)).toBeGreaterThan(
    mocked.blockSelection.mock.invocationCallOrder[0]!,
  );
});
