import AsyncStorage from "@react-native-async-storage/async-storage";
import { AppRegistry } from "react-native";
import { AndroidWidget } from "react-native-android-widget/src/AndroidWidget";

import { homeScreen } from "@/modules/home-screen/src/HomeScreen";
import { widgetPlugins } from "@/plugins/widgets";

import { widgets } from "./index.android";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
// The library's own JavaScript runs; only its native module is replaced.
jest.mock("react-native-android-widget", () =>
  jest.requireActual("react-native-android-widget/src"),
);
jest.mock("react-native-android-widget/src/AndroidWidget", () => ({
  AndroidWidget: { getWidgetInfo: async () => [{ widgetId: 1 }], drawWidgetById: jest.fn() },
}));
jest.mock("@/modules/home-screen/src/HomeScreen", () => ({
  homeScreen: { redrawAt: jest.fn(), sharePictures: jest.fn() },
}));
jest.useFakeTimers();

const register = jest.spyOn(AppRegistry, "registerHeadlessTask").mockImplementation(() => {});
jest.requireActual("./register.android");
const wake = register.mock.calls[0][1]();

const draws = jest.mocked(AndroidWidget.drawWidgetById);
const drawn = (name: string) =>
  JSON.stringify(draws.mock.calls.findLast((call) => call[1] === name)?.[0]);
const day = (date: string, met: boolean) => ({
  day: date,
  streak: 12,
  reflected: met,
  progress: { complete: Number(met), scheduled: 1 },
  habits: [{ name: "Run", met }],
});

async function wakeAt(time: string): Promise<string> {
  draws.mockClear();
  jest.setSystemTime(new Date(time));
  await wake({ widgetName: "Habits", widgetId: 1, widgetAction: "WIDGET_UPDATE" });
  return drawn("Habits");
}

beforeEach(async () => {
  draws.mockClear();
  jest.setSystemTime(new Date("2027-03-01T18:00"));
  await widgets.show([day("2027-03-01", true), day("2027-03-02", false)]);
  await jest.advanceTimersByTimeAsync(0);
});

test("each declared widget is drawn at once", () => {
  expect(draws.mock.calls.map((call) => call[1])).toEqual(
    widgetPlugins[1][1].widgets.map(({ name }) => name),
  );
  expect(drawn("Streak")).toContain(
    '"clickAction":"OPEN_URI","clickActionData":{"uri":"habitcoach://reflect"}',
  );
  expect(drawn("Streak")).toContain('"text":"12"');
  expect(drawn("Habits")).toContain("✓");
});

test("the background task draws the day that it is", async () => {
  expect(await wakeAt("2027-03-02T03:59")).toContain("Run, done");
  expect(await wakeAt("2027-03-02T04:00")).toContain("Run, not done");
  expect(await wakeAt("2027-03-03T04:00")).toContain("Open Habit Coach");
});

test.each([
  ["2027-03-02T03:59", "2027-03-02T04:00"],
  ["2027-03-02T04:00", "2027-03-03T04:00"],
])("a draw at %s lets launchers in, and asks to be woken at %s", async (time, next) => {
  jest.mocked(homeScreen.sharePictures).mockClear();
  await wakeAt(time);
  expect(homeScreen.redrawAt).toHaveBeenLastCalledWith(Date.parse(next));
  expect(jest.mocked(homeScreen.sharePictures).mock.invocationCallOrder[0]).toBeLessThan(
    draws.mock.invocationCallOrder[0],
  );
});

test("clearing leaves nothing stored or drawn", async () => {
  await widgets.show([]);
  await jest.advanceTimersByTimeAsync(0);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(drawn("Habits")).not.toContain("Run");
});

test("a damaged timeline asks for the app", async () => {
  jest.spyOn(console, "warn").mockImplementationOnce(() => {});
  await AsyncStorage.setItem("habit-coach/widgets", "{");
  expect(await wakeAt("2027-03-01T19:00")).toContain("Open Habit Coach");
});
