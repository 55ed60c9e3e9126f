/** Downloaded MP3 files, by name. */
export interface AudioFiles {
  /** The address that a player can open, or null if the file is not here. */
  find: (name: string) => string | null;
  keep: (name: string, bytes: Uint8Array<ArrayBuffer>) => string;
  keepOnly: (names: readonly string[]) => void;
}
