import { act, fireEvent, render, screen, within } from "@testing-library/react-native";
import { authenticateAsync, getEnrolledLevelAsync } from "expo-local-authentication";
import * as capture from "expo-screen-capture";
import { Modal, Platform, TextInput } from "react-native";

import { Sheet } from "@/components/ui/Sheet";
import { Veil } from "@/components/ui/Veil";
import { deviceLock } from "@/lib/device/lock";
import { getProfile } from "@/lib/store/records";
import { followAppState, settled, signInAfresh } from "@/test/memoryDevice";

import { appLock, setAppLock } from "./appLock";
import { LockGate } from "./LockGate";
import { LockScreen } from "./LockScreen";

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

const sheet = (
  <Sheet title="Secret" onClose={() => {}}>
    <TextInput aria-label="Diary" />
  </Sheet>
);

test("an open sheet is covered from inside, and never closed under a system picker", async () => {
  await launch(sheet);
  const [field, modal] = [diary(), screen.UNSAFE_getByType(Modal)];
  // On a phone a modal is its own window, which the veil around the app does not reach.
  const veiled = () => within(modal).UNSAFE_getAllByType(Veil)[0].props.hidden;
  await goTo("inactive");
  expect(veiled()).toBe(true);
  recognises(false);
  await leaveFor(120_000);
  expect(veiled()).toBe(true);
  expect(modal.props.visible).not.toBe(false);

  recognises(true);
  await act(within(modal).UNSAFE_getByType(LockScreen).props.onAsk);
  expect(diary()).toBe(field);
});

test("a sheet that closes under the lock leaves it in place, without a second prompt", async () => {
  await launch(sheet);
  recognises(false);
  await leaveFor(120_000);
  screen.rerender(<LockGate>{null}</LockGate>);
  await settled();
  expect(screen.getByText("Unlock")).toBeVisible();
  expect(authenticateAsync).toHaveBeenCalledTimes(2);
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
