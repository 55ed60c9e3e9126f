import * as screens from "./screens";

/** One at a time, so that a tap never waits behind more than one. */
export async function preloadScreens(): Promise<void> {
  for (const screen of Object.values(screens)) await screen.preload();
}
