import type { Track } from "@habit-coach/core/habits/track";
import type { Habit } from "@habit-coach/core/schemas/records";

import { activeTracks, type History } from "../history";
import { habitMeant } from "../language/habit-synonyms";
import { nounOf } from "../language/habit-wording";
import type { Situation } from "./choose";
import type { Guided } from "./guided";
import { dot, type Embed } from "./matcher";

const REFERS_BACK = /\b(?:it|that|this|them|those)\b|^(?:why|and|so|how come|what about)\b/i;
const ASKS_FOR_ANOTHER = /\b(?:else|more|other|another)\b/i;
const SAME_ACTIVITY = 0.45;

const vectorsByList = new WeakMap<readonly Habit[], Float32Array[]>();

/** The habit that the talk is about: the one named, or else the one it was about a moment ago. */
export function focusOf(
  { question, conversation, history }: Situation,
  guided: Guided | null,
): Track | undefined {
  const named = (text = ""): Track | undefined => habitMeant(text, activeTracks(history))?.track;
  if (guided?.isNew && !REFERS_BACK.test(question.text)) return question.track;
  if (guided && !guided.isNew) {
    const { aim, ...others } = guided.answers;
    const mentioned = [aim, question.text, ...Object.values(others)].map(named).find(Boolean);
    if (mentioned) return mentioned;
  }
  if (question.track) return question.track;
  const { lastReply, messages } = conversation;
  const followsOn =
    guided || lastReply?.plan || REFERS_BACK.test(question.text) || question.terms.length <= 1;
  if (!followsOn || lastReply?.date !== history.today || ASKS_FOR_ANOTHER.test(question.text))
    return undefined;
  // "Shall we make a plan for running?"
  const offered = history.tracks.find((track) => lastReply.text.endsWith(` ${nounOf(track)}?`));
  const previous = messages.findLast(({ role }) => role === "user")?.text;
  return offered ?? named(previous) ?? named(lastReply.plan?.action);
}

/** "My jogging" for a habit called Run. */
export async function habitByMeaning(
  text: string,
  history: History,
  models: Embed | null,
): Promise<Track | undefined> {
  const { habits } = history.journal;
  if (!models || habits.length === 0) return undefined;
  const vectors =
    vectorsByList.get(habits) ??
    (await Promise.all(habits.map(({ name }) => models.embedOne(name))));
  vectorsByList.set(habits, vectors);
  const said = await models.embedOne(text);
  const likeness = (track: Track): number => dot(vectors[history.tracks.indexOf(track)]!, said);
  const [nearest] = activeTracks(history).sort((a, b) => likeness(b) - likeness(a));
  return nearest && likeness(nearest) >= SAME_ACTIVITY ? nearest : undefined;
}
