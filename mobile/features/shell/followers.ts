import { getSession, type Session } from "@/lib/session/session";

export interface Follower {
  /** Returns the function that stops it. */
  start(): () => void;
}

/** What follows from the user's writes for as long as they are signed in. No screen calls these. */
const FOLLOWERS: (() => Promise<Follower>)[] = [
  () => import("../help/follower"),
  () => import("../settings/exportCleanup"),
  () => import("../reminders/follower"),
  () => import("../health/follower"),
  () => import("../paywall/follower"),
  () => import("../coach/follower"),
  () => import("../focus/follower"),
  () => import("../reflection/photoFollower"),
  () => import("../widgets/follower"),
];

export function loadFollowers(): Promise<Follower[]> {
  return Promise.all(FOLLOWERS.map((load) => load()));
}

let ending: Session | undefined;

/** A session can end at launch, before the followers that clean up after it have loaded. */
export async function beforeSessionEnds(): Promise<void> {
  ending = getSession();
  await Promise.allSettled([loadFollowers()]);
}

/** Not in a session that is ending, where they would undo their own cleaning up. */
export function startFollowers(followers: readonly Follower[]): () => void {
  const stops = getSession() === ending ? [] : followers.map((follower) => follower.start());
  return () => stops.forEach((stop) => stop());
}
