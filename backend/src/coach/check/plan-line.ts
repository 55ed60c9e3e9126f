import type { IfThen } from "../draft";

const PLAN =
  /^(?:- )?(?:(?:the |your |my |a )?plan:\s*)?["“]?(?:if|when) (.{3,200}?),? (?:then (?=I\b|you\b|\w)|(?<=, )(?=I\b))(.{3,200}?)[.!]?["”]?\.?$/i;

const LOOKS_BACK = /^(?:I|you)(?:['’]ve| have)? (?:\w+ly )?(?:been|was|were)\b/i;

export const isLabelledPlan = (text: string): boolean => /^(?:- )?(?:\w+ )?plan:/i.test(text);

const inFirstPerson = (part: string): string =>
  part
    .replace(/\byou(?: are|['’]re)\b/gi, "I am")
    .replace(/\byou\b/gi, "I")
    .replace(/\byour\b/gi, "my");

export function planIn(text: string): IfThen | null {
  const [, cue, action] = PLAN.exec(text) ?? [];
  if (!cue || !action || /[<>?]/.test(text)) return null;
  // "If so, I'd like you to…" is the coach speaking.
  if (!isLabelledPlan(text) && (!/^I\b/.test(action) || /\byour?\b/i.test(text))) return null;
  if (LOOKS_BACK.test(action)) return null;
  const subject = /^(?:I|you)\b/i.test(action) ? "" : "I ";
  return { cue: inFirstPerson(cue), action: subject + inFirstPerson(action) };
}
