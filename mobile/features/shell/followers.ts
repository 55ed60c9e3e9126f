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
