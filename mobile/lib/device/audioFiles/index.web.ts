import type { AudioFiles } from "./types";

const addresses = new Map<string, string>();

export const audioFiles: AudioFiles = {
  find: (name) => addresses.get(name) ?? null,

  keep(name, bytes) {
    const address = URL.createObjectURL(new Blob([bytes], { type: "audio/mpeg" }));
    addresses.set(name, address);
    return address;
  },

  keepOnly(names) {
    for (const [name, address] of addresses) {
      if (names.includes(name)) continue;
      URL.revokeObjectURL(address);
      addresses.delete(name);
    }
  },
};
