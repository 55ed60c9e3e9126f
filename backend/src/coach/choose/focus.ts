import type { Track } from "@habit-coach/core/habits/track";
import type { Habit } from "@habit-coach/core/schemas/records";

import { activeTracks, type History } from "../history";
import { habitsIn } from "../language/habit-names";
import type { Models } from "../search/models";
import type { Situation } from "./choose";
import type { Guided } from "./guided";
import { dot } from "./matcher";

export const REFERS_BACK = /\b(?:it|that|this|them|those)\b|^(?:why|and|so|how come|what about)\b/i;
const ASKS_FOR_ANOTHER = /\b(?:else|more|other|another)\b/i;
const SAME_ACTIVITY = 0.45;

const vectorsByList = new WeakMap<readonly Habit[], Float32Array[]>();

/** The habit that the talk is about: the one named, or else the one it was about a moment ago. */
export function focusOf(
  { question, conversation, history }: Situation,
  guided: Guided | null,
): Track | undefined {
  const named = (text = ""): Track | undefined => habitsIn(text, activeTracks(history))[0]?.track;
  if (guided?.isNew && !REFERS_BACK.test(question.text)) return question.track;
  if (guided && !guided.isNew) {
    const { aim, ...others } = guided.answers;
    const mentioned = [aim, question.text, ...Object.values(others)].map(named).find(Boolean);
    if (mentioned) return mentioned;
  }
  if (question.track) return question.track;
  const { lastReply, messages } = conversation;
  const followsOn = guided || REFERS_BACK.test(question.text) || question.terms.length <= 1;
  if (!followsOn || lastReply?.date !== history.today || ASKS_FOR_ANOTHER.test(question.text))
    return undefined;
  // "Shall we make a plan for Run?"
  const offered = history.tracks.find(({ habit }) => lastReply.text.endsWith(` ${habit.name}?`));
  const previous = messages.findLast(({ role }) => role === "user")?.text;
  return offered ?? named(previous) ?? named(lastReply.plan?.action);
}

/** "My jogging" for a habit called Run. */
export async function habitByMeaning(
  text: string,
  history: History,
  models: Models | null,
): Promise<Track | undefined> {
  const { habits } = history.journal;
  if (!models || habits.length === 0) return undefined;
  const vectors = vectorsByList.get(habits) ?? (await models.embed(habits.map(({ name }) => name)));
  vectorsByList.set(habits, vectors);
  const [said] = await models.embed([text]);
  const likeness = (track: Track): number => dot(vectors[history.tracks.indexOf(track)]!, said!);
  const [nearest] = activeTracks(history).sort((a, b) => likeness(b) - likeness(a));
  return nearest && likeness(nearest) >= SAME_ACTIVITY ? nearest : undefined;
}
