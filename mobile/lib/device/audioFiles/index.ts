import { Directory, File, Paths } from "expo-file-system";

import type { AudioFiles } from "./types";

const folder = (): Directory => new Directory(Paths.cache, "recaps");

export const audioFiles: AudioFiles = {
  find(name) {
    const file = new File(folder(), name);
    return file.exists ? file.uri : null;
  },

  keep(name, bytes) {
    const file = new File(folder(), name);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
    return file.uri;
  },

  keepOnly(names) {
    if (!folder().exists) return;
    for (const file of folder().list()) if (!names.includes(file.name)) file.delete();
  },
};
