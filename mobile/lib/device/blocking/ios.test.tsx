import { EMPTY_PLAN } from "@habit-coach/core/blocking/plan";
import { act, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import native from "react-native-device-activity/build/ReactNativeDeviceActivityModule";

import { blocker } from "./index.ios";

// The library's own JavaScript runs. Its Swift is replaced, with the names that the Swift uses.
jest.mock("react-native-device-activity/build/ReactNativeDeviceActivityModule", () => {
  const defaults = new Map();
  const module = {
    defaults,
    authorizationStatus: jest.fn(),
    requestAuthorization: jest.fn(),
    startMonitoring: jest.fn(),
    stopMonitoring: jest.fn(),
    blockSelection: jest.fn(),
    resetBlocks: jest.fn(),
    activitySelectionMetadata: () => ({ applicationCount: 2, categoryCount: 1, webdomainCount: 4 }),
    userDefaultsGet: (key) => defaults.get(key),
    userDefaultsSet: ({ key, value }) => defaults.set(key, value),
    userDefaultsRemove: (key) => defaults.delete(key),
    userDefaultsClearWithPrefix: (prefix) =>
      [...defaults.keys()].forEach((key) => key.startsWith(prefix) && defaults.delete(key)),
  };
  return { __esModule: true, default: module };
});
jest.mock("expo-modules-core", () => ({
  ...jest.requireActual("expo-modules-core"),
  requireNativeViewManager: (name: string) => name,
}));
jest.useFakeTimers();
jest.spyOn(Platform, "Version", "get").mockReturnValue("16.4");

const [NOT_DETERMINED, DENIED, APPROVED] = [0, 1, 2];
const startsAt = Date.parse("2027-03-05T12:00:00Z");
const plan = { ...EMPTY_PLAN, now: { token: "apps", startsAt, endsAt: startsAt + 900_000 } };

async function settled<T>(answer: Promise<T>): Promise<T> {
  await jest.advanceTimersByTimeAsync(5000);
  return answer;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.setSystemTime(startsAt);
  native.authorizationStatus.mockReturnValue(APPROVED);
});

test.each([
  [NOT_DETERMINED, "askable"],
  [DENIED, "denied"],
  [APPROVED, "granted"],
])("status %i is %s", async (status, permission) => {
  native.authorizationStatus.mockReturnValue(status);
  expect(await settled(blocker.permission())).toBe(permission);
});

test("an approval that the status shows late is still a grant", async () => {
  native.authorizationStatus.mockReturnValue(NOT_DETERMINED);
  setTimeout(() => native.authorizationStatus.mockReturnValue(APPROVED), 1000);
  expect(await settled(blocker.requestPermission())).toBe("granted");
  expect(native.requestAuthorization).toHaveBeenCalledWith("individual");
});

test("declining the prompt is a denial, not an error", async () => {
  jest.spyOn(console, "warn").mockImplementationOnce(() => {});
  native.requestAuthorization.mockRejectedValueOnce(new Error("authorizationCanceled"));
  native.authorizationStatus.mockReturnValue(DENIED);
  expect(await blocker.requestPermission()).toBe("denied");
});

test("without permission a block is reported and nothing is shielded", async () => {
  native.authorizationStatus.mockReturnValue(DENIED);
  expect(await blocker.apply(plan)).toBe("permission");
  expect(native.resetBlocks).toHaveBeenCalled();
  expect(native.blockSelection).not.toHaveBeenCalled();
});

test("Block now ends at its instant in any time zone", async () => {
  expect(await blocker.apply(plan)).toBeNull();
  const end = native.startMonitoring.mock.calls[0][1].intervalEnd;
  const wallClock = Date.UTC(end.year, end.month - 1, end.day, end.hour, end.minute, end.second);
  expect(wallClock - end.timeZoneOffsetInSeconds * 1000).toBe(plan.now.endsAt);
});

test("an empty plan leaves no selection, action or event behind", async () => {
  await blocker.apply(plan);
  expect(native.defaults.get("familyActivitySelectionIds")).toEqual({ "selection-0": "apps" });
  native.defaults.set("events_focus-0-1_intervalDidEnd", startsAt);
  await blocker.apply(EMPTY_PLAN);
  expect([...native.defaults.keys()]).toEqual([]);
});

test("a selection counts its apps, categories and sites", () => {
  expect(blocker.countApps("apps")).toBe(7);
});

describe("the picker", () => {
  const [onPick, onClose] = [jest.fn(), jest.fn()];
  function open(token: string | null) {
    render(<blocker.AppPicker token={token} onPick={onPick} onClose={onClose} />);
    const { props } = screen.root;
    const report = (familyActivitySelection: string | null) =>
      props.onSelectionChange({ nativeEvent: { familyActivitySelection } });
    return { props, report };
  }

  test("opens as the system's sheet, and opening it changes nothing", () => {
    const { props, report } = open(null);
    expect(props).toMatchObject({ showNavigationBar: true, familyActivitySelection: undefined });
    report(null);
    expect(onPick).not.toHaveBeenCalled();
  });

  test("stays for the choice that arrives after Done", async () => {
    const { props, report } = open("apps");
    props.onDismissRequest();
    await act(() => jest.advanceTimersByTimeAsync(100));
    expect(onClose).not.toHaveBeenCalled();
    report("more apps");
    await act(() => jest.advanceTimersByTimeAsync(1000));
    expect(onPick.mock.calls).toEqual([["more apps"]]);
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test("an emptied selection is none", () => {
    open("apps").report(null);
    expect(onPick.mock.calls).toEqual([[null]]);
  });
});
