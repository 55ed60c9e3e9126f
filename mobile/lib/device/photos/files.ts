import { Directory, File, Paths } from "expo-file-system";

import type { PhotoFiles } from "./types";

export function photoFilesOf(profileId: string): PhotoFiles {
  const folder = new Directory(Paths.document, "photos", profileId);
  const existing = (name: string): File | null => {
    const file = new File(folder, name);
    return file.exists ? file : null;
  };
  return {
    list: async () => (folder.exists ? folder.list().map(({ name }) => name) : []),
    read: async (name) => existing(name)?.bytes() ?? null,
    async locate(name) {
      const file = existing(name);
      return file && { uri: file.uri, release() {} };
    },
    async write(name, jpeg) {
      folder.create({ intermediates: true, idempotent: true });
      // Renamed once whole, so that a full disk never leaves half a photo under its name.
      const part = new File(folder, `${name}.part`);
      part.write(jpeg);
      await part.move(new File(folder, name), { overwrite: true });
    },
    remove: async (name) => existing(name)?.delete(),
  };
}
