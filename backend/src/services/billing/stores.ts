import { ApiError } from "../../errors";
import type { StoreSettings } from "../../store-settings";
import type { Store, StoreName } from "./store";

export type Stores = (name: StoreName) => Promise<Store>;

/** Each store's library is large, so it loads when first needed. */
export function createStores({ apple, play, fetch }: StoreSettings): Stores {
  const loaded: Partial<Record<StoreName, Store>> = {};

  async function load(name: StoreName): Promise<Store> {
    if (name === "apple" && apple) {
      return (await import("./app-store")).createAppStore(apple, fetch);
    }
    if (name === "google" && play) {
      return (await import("./play-store")).createPlayStore(play, fetch);
    }
    throw new ApiError(400, "invalid_request", `store: This server is not set up for ${name}.`);
  }

  return async (name) => (loaded[name] ??= await load(name));
}
