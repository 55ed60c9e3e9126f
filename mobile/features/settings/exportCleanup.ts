import { removeSharedFiles } from "@/lib/device/share";

/** An export is a whole diary in plain text, so its copy does not outlive the session. */
export function start(): () => void {
  removeSharedFiles();
  return removeSharedFiles;
}
