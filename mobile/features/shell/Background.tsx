import { type ReactElement, useEffect, useState } from "react";
import { View } from "react-native";

import { useOnline } from "@/lib/sync/status";

import { type Follower, loadFollowers, startFollowers } from "./followers";
import { preloadScreens } from "./preload";

// Long enough for the first screen to be painted before anything competes with it.
const AFTER_FIRST_PAINT_MS = 300;

/**
 * Starts the followers, and fetches every screen's code so that a browser can go offline.
 * Whatever could not be fetched is tried again when the connection returns.
 */
export function Background(): ReactElement | null {
  const online = useOnline();
  const [followers, setFollowers] = useState<Follower[]>();
  const [screensLoaded, setScreensLoaded] = useState(false);

  useEffect(() => {
    if (screensLoaded) return;
    const timer = setTimeout(async () => {
      try {
        const loaded = await loadFollowers();
        setFollowers((current) => current ?? loaded);
        await preloadScreens();
        setScreensLoaded(true);
      } catch (error) {
        console.warn("Part of the app could not be fetched yet.", error);
      }
    }, AFTER_FIRST_PAINT_MS);
    return () => clearTimeout(timer);
  }, [online, screensLoaded]);

  useEffect(() => followers && startFollowers(followers), [followers]);

  return screensLoaded ? <View testID="screens-loaded" /> : null;
}
