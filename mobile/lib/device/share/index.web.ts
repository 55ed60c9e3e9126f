import type { SharedFile } from "./types";

let address: string | undefined;

export function removeSharedFiles(): void {
  if (address) URL.revokeObjectURL(address);
}

export async function shareFile({ name, mimeType, bytes }: SharedFile): Promise<void> {
  removeSharedFiles();
  address = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  Object.assign(document.createElement("a"), { href: address, download: name }).click();
}
