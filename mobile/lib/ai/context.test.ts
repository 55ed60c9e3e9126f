import { daysEndingOn } from "@habit-coach/core/day";
import { LIMITS } from "@habit-coach/core/limits";

import { getRecords } from "@/lib/store/records";

import { requestContext } from "./context";

jest.mock("@/lib/store/records", () => ({ getRecords: jest.fn(), getTracks: () => [] }));

function contextWith(text) {
  const nights = daysEndingOn("2027-03-09", 40).map((date) => [
    date,
    { date, win: text, lesson: text, goal: text },
  ]);
  jest.mocked(getRecords).mockReturnValue(new Map(nights));
  return requestContext();
}

test("carries the latest 30 reflections", () => {
  expect(contextWith("Short").reflections.map(({ date }) => date)).toEqual(
    daysEndingOn("2027-03-09", 30),
  );
});

test("stays within the server's limit with the longest entries, and keeps the latest", () => {
  const context = contextWith("长".repeat(LIMITS.textField));
  expect(Buffer.byteLength(JSON.stringify(context))).toBeLessThan(LIMITS.syncBytes);
  expect(context.reflections.at(-1).date).toBe("2027-03-09");
});
