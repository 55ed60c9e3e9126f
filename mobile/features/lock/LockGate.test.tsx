import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { authenticateAsync, getEnrolledLevelAsync } from "expo-local-authentication";
import * as capture from "expo-screen-capture";
import { Modal, Platform, TextInput } from "react-native";

import { Sheet } from "@/components/ui/Sheet";
import { deviceLock } from "@/lib/device/lock";
import { getProfile } from "@/lib/store/records";
import { followAppState, settled, signInAfresh } from "@/test/memoryDevice";

import { appLock, setAppLock } from "./appLock";
import { LockGate } from "./LockGate";

jest.mock("@/lib/session/device", () => jest.requireActual("@/test/memoryDevice"));
jest.mock("expo-screen-capture");
jest.mock("expo-local-authentication", () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.useFakeTimers();

const goTo = followAppState();
const recognises = (success: boolean) =>
  jest.mocked(authenticateAsync).mockResolvedValue({ success } as never);
const diary = () => screen.queryByLabelText("Diary");

async function launch(children = <TextInput aria-label="Diary" />) {
  render(<LockGate>{children}</LockGate>);
  await settled();
}

async function leaveFor(ms: number) {
  await goTo("background");
  jest.advanceTimersByTime(ms);
  await goTo("active");
}

beforeEach(async () => {
  await signInAfresh();
  await appLock.set(true);
  jest.mocked(authenticateAsync).mockClear();
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(1);
  recognises(true);
});

test("a cold start is hidden from its first frame, asks once, and opens on a retry", async () => {
  recognises(false);
  render(
    <LockGate>
      <TextInput aria-label="Diary" />
    </LockGate>,
  );
  expect(diary()).toBeNull();
  await goTo("inactive");
  await goTo("active");
  expect(authenticateAsync).toHaveBeenCalledTimes(1);
  expect(screen.getByText("You were not recognised. Try again.")).toBeOnTheScreen();
  expect(diary()).toBeNull();

  recognises(true);
  fireEvent.press(screen.getByText("Unlock"));
  await settled();
  expect(diary()).toBeVisible();
});

test("the switcher sees nothing, 60 s asks nothing, and longer asks again", async () => {
  await launch();
  const field = diary();
  expect(capture.enableAppSwitcherProtectionAsync).toHaveBeenCalled();
  await goTo("inactive");
  expect(diary()).toBeNull();
  await leaveFor(60_000);
  expect(authenticateAsync).toHaveBeenCalledTimes(1);
  await leaveFor(60_001);
  expect(authenticateAsync).toHaveBeenCalledTimes(2);
  expect(diary()).toBe(field);
});

test("an open sheet goes under the lock", async () => {
  await launch(
    <Sheet title="Secret" onClose={() => {}}>
      {null}
    </Sheet>,
  );
  expect(screen.getByText("Secret")).toBeOnTheScreen();
  recognises(false);
  await leaveFor(120_000);
  expect(screen.UNSAFE_getByType(Modal).props.visible).toBe(false);
});

test("with the lock off nothing is asked, and turning it on does not ask twice", async () => {
  await appLock.set(false);
  await launch();
  await leaveFor(120_000);
  expect(authenticateAsync).not.toHaveBeenCalled();
  await act(() => setAppLock(true));
  expect(diary()).toBeVisible();
  expect([jest.mocked(authenticateAsync).mock.calls.length, getProfile().appLock]).toEqual([
    1,
    true,
  ]);
});

test("turning it off needs authentication, also when the prompt fails to open", async () => {
  recognises(false);
  expect(await setAppLock(false)).toBe("refused");
  jest.mocked(authenticateAsync).mockRejectedValue(new Error("no activity"));
  expect(await setAppLock(false)).toBe("refused");
  expect(appLock.get()).toBe(true);
});

test("without a passcode it cannot be turned on, and does not lock its owner out", async () => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(0);
  expect(await setAppLock(true)).toBe("unavailable");
  await launch();
  expect(diary()).toBeVisible();
});

test("Android hides its preview by securing the window", async () => {
  const os = jest.replaceProperty(Platform, "OS", "android");
  await deviceLock.hidePreviews(true);
  os.restore();
  expect(capture.preventScreenCaptureAsync).toHaveBeenCalled();
});
