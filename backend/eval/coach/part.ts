/**
 * The coach is never changed to fix a failure in the held-out part, so only its totals are printed.
 * Its cases are in held-out/, which whoever changes the coach leaves unread.
 */
export const PARTS = ["tuning", "held-out"] as const;
export type Part = (typeof PARTS)[number];

/** Every scenario is played on this Wednesday morning. */
export const NOW = "2027-03-10T09:00";
export const TODAY = NOW.slice(0, 10);
