import { wordCount } from "../language/wording";
import type { Period } from "../search/calendar";
import { hasASubject, type Question } from "./question";
import { formOf } from "./question-forms";
import { periodAfter, periodBefore } from "./score-facts";

const FOLLOWS_ON =
  /^(?:ok,? )?(?:and|what about|how about|same for|now|just|only|I meant?|no,? I meant?)\b/i;
const REFERS_BACK = /\b(?:it|that|her|him|them|one|those|then)\b(?! been| since| I\b| day)/i;
const A_STEP =
  /\b(?:the (?:day|week|month|year|one) (before|after)|(before|after) that|the (previous|next|following) \w+)\b/i;
const MOST_WORDS_IN_A_FRAGMENT = 7;

function steppedFrom(text: string, [period]: readonly Period[]): Period | undefined {
  const step = A_STEP.exec(text)?.[0];
  if (!step || !period) return undefined;
  return /before|previous/i.test(step) ? periodBefore(period) : periodAfter(period);
}

function formInFragment({ text }: Question, previous: Question): Question["form"] {
  const bare = text.replace(FOLLOWS_ON, "").replace(/^\W*(?:the |my )?/i, "");
  if (/^(?:which|what) (?:days|dates|ones)\W*$/i.test(bare)) return "when";
  const form = formOf(bare);
  if (previous.form === "streak" && /best|longest|current/i.test(bare)) return "streak";
  return form === "recall" ? null : form;
}

/** "And in January?" asks the question before it again, and "it" is that question's subject. */
export function inContext(question: Question, previous: Question | undefined): Question {
  if (!previous) return question;
  const { text, form, track, terms } = question;
  const hasSubject = hasASubject(question);
  const stepped = steppedFrom(text, previous.periods);
  // In "Was it better than January?", "it" is the period that was just asked about.
  const isOfTheLast =
    question.compares &&
    previous.periods[0] &&
    /^(?:and )?(?:was|is|how does) (?:it|that)\b/i.test(text);
  const named = isOfTheLast ? [previous.periods[0]!, question.periods[1]!] : question.periods;
  const periods = stepped ? [stepped] : named;
  const isShort = wordCount(text) <= MOST_WORDS_IN_A_FRAGMENT;
  const isFragment =
    isShort &&
    !/\b(?:did|was|have|do|am|should|can)\b/i.test(text) &&
    (FOLLOWS_ON.test(text) || (wordCount(text) <= 4 && (text.endsWith("?") || !hasSubject)));

  if (isFragment && previous.form) {
    const asked = formInFragment(question, previous);
    const namesATopic = previous.terms.length > 0 && terms.length > 0 && FOLLOWS_ON.test(text);
    if (asked || track || periods.length > 0 || namesATopic) {
      const subject = hasSubject ? question : previous;
      const isSameKind = track?.habit.kind === previous.track?.habit.kind;
      return {
        ...previous,
        text: asked || hasSubject ? text : previous.text,
        form: asked ?? previous.form,
        track: subject.track,
        terms: subject.terms,
        stretch: question.stretch ?? (/\bday\b/i.test(text) ? undefined : previous.stretch),
        missed: track && !isSameKind ? question.missed : previous.missed,
        periods: periods.length > 0 ? periods : previous.periods,
        compares: periods.length > 0 ? question.compares : previous.compares,
      };
    }
  }
  if (!form && track && terms.length === 0 && /^(?:what|how) about (?:the|my) \D+$/i.test(text))
    return { ...question, form: "recall" };
  if (!form || hasSubject || question.marks) return question;
  const isAboutScores = /\b(?:scores?|average|entry|entries|habits?)\b/i.test(text);
  const leavesItOut =
    /^(?:and )?(?:(?:have|did) I(?: ever)?|how (?:many times|often|long ago)|which days|when(?: was the (?:first|last|latest|most recent)(?: time)?)?)\W*$/i.test(
      text,
    );
  if (isAboutScores || !(REFERS_BACK.test(text) || leavesItOut)) return { ...question, periods };
  return {
    ...question,
    periods: periods.length > 0 || !leavesItOut || !previous.form ? periods : previous.periods,
    track: previous.track,
    missed: question.missed || previous.missed,
    marks: previous.marks,
    aboutWriting: question.aboutWriting || previous.aboutWriting,
    terms: previous.track ? [] : previous.terms,
  };
}
