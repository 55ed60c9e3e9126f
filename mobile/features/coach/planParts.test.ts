import { minutesInPlan } from "./planParts";

test.each([
  ["I write for 45 minutes", 45],
  ["I do a 20-minute tidy", 20],
  ["I walk for ten minutes", 10],
  ["I read for twenty-five mins", 25],
  ["I read for forty five minutes", 45],
  ["I tidy for a quarter of an hour", 15],
  ["I study for an hour", 60],
  ["I study for half an hour", 30],
  ["I study for an hour and a half", 90],
  ["I work for 1.5 hours", 90],
  ["I work for two hours", 120],
  ["I run at 12:30", undefined],
  ["I do 10 minor chores", undefined],
])("%s lasts %s minutes", (action, minutes) => {
  expect(minutesInPlan({ action })).toBe(minutes);
});
