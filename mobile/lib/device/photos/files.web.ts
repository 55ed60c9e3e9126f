import { createStore, del, get, keys, set } from "idb-keyval";

import type { Jpeg, PhotoFiles } from "./types";

const photos = createStore("habit-coach-photos", "photos");

export function photoFilesOf(profileId: string): PhotoFiles {
  const folder = `${profileId}/`;
  const read: PhotoFiles["read"] = async (name) => (await get<Jpeg>(folder + name, photos)) ?? null;
  return {
    read,
    async list() {
      const paths = await keys<string>(photos);
      return paths
        .filter((path) => path.startsWith(folder))
        .map((path) => path.slice(folder.length));
    },
    async locate(name) {
      const jpeg = await read(name);
      if (!jpeg) return null;
      const uri = URL.createObjectURL(new Blob([jpeg], { type: "image/jpeg" }));
      return { uri, release: () => URL.revokeObjectURL(uri) };
    },
    write: (name, jpeg) => set(folder + name, jpeg, photos),
    remove: (name) => del(folder + name, photos),
  };
}
