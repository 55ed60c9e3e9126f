import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { shiftDay } from "../day";
import { remindersAhead } from "./nights";
import { reminderFromSleep, type SleepSpan } from "./sleep";

const TODAY = "2027-03-08";

/** Sleep on the night `nightsAgo` before today; a time before noon is after that night's midnight. */
function slept(nightsAgo: number, time: string, hours = 7): SleepSpan {
  const start = new Date(`${shiftDay(TODAY, (time < "12:00" ? 1 : 0) - nightsAgo)}T${time}`);
  return { start, end: new Date(start.getTime() + hours * 3_600_000) };
}
const week = (...times: string[]) => times.map((time, index) => slept(index + 1, time));
const reminder = (spans: SleepSpan[]) => reminderFromSleep(spans, TODAY);

describe("the reminder from sleep", () => {
  test.each([
    [week("22:30", "23:00", "23:40"), "22:00"],
    [week(...Array(7).fill("00:30")), "23:30"],
    [week("03:00"), "23:30"],
    [week("19:15"), "19:00"],
    [week("23:30", "00:30"), "23:00"],
    [[], null],
  ])("case %#", (spans, expected) => {
    expect(reminder(spans)).toBe(expected);
  });

  test("is measured from noon, and leaves out a nap", () => {
    const nights = week("23:00", "23:30", "23:45", "00:15", "00:30", "00:45", "01:00");
    expect(reminder([...nights, slept(7, "14:00", 2)])).toBe("23:15");
  });

  test("a nap or a doze is no night, even when nothing else was recorded", () => {
    expect(reminder([slept(1, "14:00", 2), slept(2, "20:00", 0.5)])).toBeNull();
  });

  test("a broken night starts at its first sleep", () => {
    expect(reminder([slept(1, "03:00", 5), slept(1, "23:00", 2)])).toBe("22:00");
  });

  test("counts the last seven nights alone", () => {
    expect(reminder([slept(8, "20:00"), slept(7, "23:00"), slept(0, "20:00")])).toBe("22:00");
  });

  test("does not change with order, second sources or stages", () => {
    const times = fc.constantFrom("20:10", "22:00", "23:59", "00:00", "01:45", "04:30");
    const nights = fc.array(times, { minLength: 1, maxLength: 7 });
    const stages = ({ start }: SleepSpan) =>
      Array.from({ length: 14 }, (_, half) => ({
        start: new Date(start.getTime() + half * 1_800_000),
        end: new Date(start.getTime() + half * 1_800_000 + 1_500_000),
      }));
    fc.assert(
      fc.property(nights, fc.nat(7), (starts, copies) => {
        const spans = week(...starts);
        const messy = [...spans.flatMap(stages), ...spans.slice(0, copies)].reverse();
        expect(reminder(messy)).toBe(reminder(spans));
        expect(reminder(spans)! >= "19:00" && reminder(spans)! <= "23:30").toBe(true);
      }),
      { seed: 7 },
    );
  });
});

describe("the reminders ahead", () => {
  const first = (time: string, now: string, ...written: string[]) =>
    remindersAhead(time, now, (night) => written.includes(night))[0];

  test("tonight's stands until it has passed or tonight is written", () => {
    const tomorrow = { night: "2027-03-02", at: "2027-03-02T21:00" };
    expect(first("21:00", "2027-03-01T20:59")?.night).toBe("2027-03-01");
    expect(first("21:00", "2027-03-01T21:00")).toEqual(tomorrow);
    expect(first("21:00", "2027-03-01T20:00", "2027-03-01")).toEqual(tomorrow);
  });

  test("one after midnight belongs to the night before", () => {
    const afterMidnight = { night: "2027-03-01", at: "2027-03-02T00:30" };
    expect(first("00:30", "2027-03-01T22:00")).toEqual(afterMidnight);
    expect(first("00:30", "2027-03-02T00:10")).toEqual(afterMidnight);
    expect(first("00:30", "2027-03-01T22:00", "2027-03-01")?.night).toBe("2027-03-02");
  });

  test("there is one a night, all to come, within the 64 that iOS keeps", () => {
    const time = fc
      .nat(1439)
      .map((minute) => new Date(minute * 60_000).toISOString().slice(11, 16));
    fc.assert(
      fc.property(time, time, (chosen, clock) => {
        const now = `2027-03-13T${clock}`;
        const ahead = remindersAhead(chosen, now, () => false);
        expect(ahead.length >= 29 && ahead.length <= 64 && ahead[0]!.at > now).toBe(true);
        const nights = ahead.map((_, index) => shiftDay(ahead[0]!.night, index));
        expect(ahead.map(({ night }) => night)).toEqual(nights);
      }),
      { seed: 7 },
    );
  });
});
