import type { IfThen } from "../draft";

const PLAN =
  /^(?:- )?(?:(?:the |your |my |a )?plan:\s*)?["“]?(?:if|when) (.{3,200}?),? (?:then (?=I\b|you\b|\w)|(?<=, )(?=I\b))(.{3,200}?)[.!]?["”]?\.?$/i;

export const isLabelledPlan = (text: string): boolean => /^(?:- )?(?:\w+ )?plan:/i.test(text);

const inFirstPerson = (part: string): string =>
  part
    .replace(/\byou are\b/gi, "I am")
    .replace(/\byou\b/gi, "I")
    .replace(/\byour\b/gi, "my");

export function planIn(text: string): IfThen | null {
  const [, cue, action] = PLAN.exec(text) ?? [];
  if (!cue || !action || /[<>?]/.test(text)) return null;
  if (!isLabelledPlan(text) && !/^I\b/.test(action)) return null;
  const subject = /^(?:I|you)\b/i.test(action) ? "" : "I ";
  return { cue: inFirstPerson(cue), action: subject + inFirstPerson(action) };
}
