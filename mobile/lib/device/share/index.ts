import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { SharedFile } from "./types";

const outbox = (): Directory => new Directory(Paths.cache, "shared");

/** On Android the receiving app reads a file after the sheet has closed, so it is removed later. */
export function removeSharedFiles(): void {
  if (outbox().exists) outbox().delete();
}

export async function shareFile({ name, mimeType, bytes }: SharedFile): Promise<void> {
  removeSharedFiles();
  outbox().create();
  const file = new File(outbox(), name);
  file.write(bytes);
  await shareAsync(file.uri, { mimeType });
}
