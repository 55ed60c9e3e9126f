export const METHODS = [
  "grow",
  "motivational-interviewing",
  "if-then",
  "woop",
  "scaling",
  "lapse-recovery",
  "weekly-review",
] as const;

export const STOIC_EXERCISES = [
  "up-to-me",
  "examine-impression",
  "rehearse-obstacle",
  "reserve-clause",
  "evening-review",
  "view-from-above",
  "begin-again",
] as const;

export const PLAYBOOKS = [...METHODS, ...STOIC_EXERCISES] as const;
export type PlaybookId = (typeof PLAYBOOKS)[number];

export const OUTCOMES = ["kept", "partly", "missed"] as const;
export type Outcome = (typeof OUTCOMES)[number];

export const SAFETY_LEVELS = ["none", "care", "crisis"] as const;
export type SafetyLevel = (typeof SAFETY_LEVELS)[number];

export const THEMES = [
  "control",
  "starting",
  "lapses",
  "habit",
  "distraction",
  "anger",
  "worry",
  "time",
  "other-people",
  "desire",
  "setbacks",
  "purpose",
  "self-review",
  "gratitude",
  "rest",
  "reputation",
  "perspective",
] as const;
export type Theme = (typeof THEMES)[number];
