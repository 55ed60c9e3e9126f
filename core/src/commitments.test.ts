import { describe, expect, it } from "vitest";

import { commitmentsOf, duePlans, recurringTexts, tallyOutcomes, unkeptGoals } from "./commitments";

const night = (date, goal, goalOutcome = null) => ({ id: date, date, goal, goalOutcome });

describe("commitments", () => {
  it("takes a goal's outcome from the very next night only", () => {
    const commitments = commitmentsOf([
      night("2027-03-04", " ", "missed"),
      night("2027-03-01", "Call Jo"),
      night("2027-03-02", "Run", "kept"),
    ]);
    expect(commitments.map(({ goal, dueOn, outcome }) => [goal, dueOn, outcome])).toEqual([
      ["Call Jo", "2027-03-02", "kept"],
      ["Run", "2027-03-03", null],
    ]);
    expect(tallyOutcomes(commitments)).toEqual({ kept: 1, partly: 0, missed: 0, unanswered: 1 });
  });

  it("groups texts that say nearly the same", () => {
    const texts = ["Ask Helen about pay", "ask helen about the pay review!", "Ask Tom about lunch"];
    const groups = recurringTexts(
      [...texts, "Ask Helen about my pay.", "", "", ""],
      (text) => text,
    );
    expect(groups).toEqual([[texts[0], texts[1], "Ask Helen about my pay."]]);
  });

  it("notices a goal set three times and never kept, until it is", () => {
    const nights = ["01", "02", "03"].map((day) => night(`2027-03-${day}`, "Book the dentist"));
    expect(unkeptGoals(commitmentsOf(nights.slice(1)))).toEqual([]);
    expect(unkeptGoals(commitmentsOf(nights))[0]).toHaveLength(3);
    expect(unkeptGoals(commitmentsOf([...nights, night("2027-03-04", "", "kept")]))).toEqual([]);
  });

  it("lists unanswered plans from their check day on", () => {
    const plans = [
      { id: "today", checkOn: "2027-03-03" },
      { id: "later", checkOn: "2027-03-04" },
      { id: "answered", checkOn: "2027-03-01", outcome: "kept" },
      { id: "overdue", checkOn: "2027-03-02" },
    ];
    expect(duePlans(plans, "2027-03-03").map(({ id }) => id)).toEqual(["overdue", "today"]);
  });
});
