import { fireEvent, render, screen } from "@testing-library/react-native";
import { AppState } from "react-native";

import { confirm } from "@/components/ui/confirm";
import { type Access, appBlocker } from "@/modules/app-blocker/src/AppBlocker";

import { blocker } from "../index.android";

jest.mock("@/modules/app-blocker/src/AppBlocker", () => ({
  appBlocker: {
    missingAccess: jest.fn(),
    openAccess: jest.fn(),
    listApps: jest.fn(),
    setPlan: jest.fn(),
  },
}));
jest.mock("@/components/ui/confirm", () => ({ confirm: jest.fn() }));
jest.mock("@/components/ui/Sheet", () => ({
  Sheet: ({ children }: { children: unknown }) => children,
}));

const native = jest.mocked(appBlocker!);
const token = '["com.example.video"]';
const empty = { schedules: [], now: null, lapsesAt: null };
const plan = { ...empty, now: { token, startsAt: 1000, endsAt: 901_000 } };
const stored = (): unknown => JSON.parse(native.setPlan.mock.lastCall![0]);
let missing: Access[];

beforeEach(() => {
  jest.clearAllMocks();
  missing = [];
  native.missingAccess.mockImplementation(() => missing[0] ?? null);
  jest.mocked(confirm).mockResolvedValue(true);
  jest.spyOn(AppState, "addEventListener").mockImplementation((_, listener) => {
    void Promise.resolve().then(() => listener("active"));
    return { remove: jest.fn() };
  });
});

test("hands the module its spans, the lapse and the cover's wording", async () => {
  const schedules = [{ id: "a", token, days: [1], start: "09:00", end: "10:00" }];
  expect(await blocker.apply({ ...plan, schedules, lapsesAt: 5000 })).toBeNull();
  expect(stored()).toMatchObject({
    weekly: [{ from: 1980, to: 2040, packages: ["com.example.video"] }],
    once: [{ from: 1000, to: 901_000, packages: ["com.example.video"] }],
    lapsesAt: 5000,
    words: { title: "Blocked for now" },
  });
});

test("without permission a block is reported, and can still be lifted", async () => {
  missing = ["overlay"];
  expect(await blocker.apply(plan)).toBe("permission");
  expect(await blocker.apply(empty)).toBeNull();
  expect(stored()).toMatchObject({ weekly: [], once: [] });
});

test("a native failure or an unreadable token is reported", async () => {
  native.setPlan.mockRejectedValueOnce(new Error("disk full"));
  expect(await blocker.apply(plan)).toBe("failed");
  expect(await blocker.apply({ ...plan, now: { ...plan.now, token: "{" } })).toBe("failed");
});

test("asks for both permissions in turn", async () => {
  missing = ["usage", "overlay"];
  native.openAccess.mockImplementation(() => void missing.shift());
  expect(await blocker.requestPermission()).toBe("granted");
  expect(native.openAccess.mock.calls).toEqual([["usage"], ["overlay"]]);
});

test("stops at a permission that was left off", async () => {
  missing = ["usage", "overlay"];
  native.openAccess.mockImplementation(() => undefined);
  expect(await blocker.requestPermission()).toBe("denied");
  expect(native.openAccess.mock.calls).toEqual([["usage"]]);
});

test("the picker retries, searches, keeps earlier choices and drops uninstalled apps", async () => {
  native.listApps.mockRejectedValueOnce(new Error("busy")).mockResolvedValue([
    { id: "com.example.video", name: "Video" },
    { id: "com.example.chat", name: "Chat" },
  ]);
  const onPick = jest.fn();
  const earlier = '["com.example.gone","com.example.video"]';
  render(<blocker.AppPicker token={earlier} onPick={onPick} onClose={jest.fn()} />);
  fireEvent.press(await screen.findByText("Try again", {}, { timeout: 20_000 }));
  fireEvent.changeText(await screen.findByLabelText("Search apps", {}, { timeout: 20_000 }), "ch");
  expect(screen.queryByText("Video")).toBeNull();
  fireEvent.press(screen.getByText("Chat"));
  expect(onPick).toHaveBeenCalledWith('["com.example.chat","com.example.video"]');
});
