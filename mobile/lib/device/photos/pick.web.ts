import { launchPicker, shrink } from "./shrink";
import type { PickPhoto } from "./types";

/** A browser asks no permission, so a refusal is `device.photos` set to "denied". */
export const pickPhoto: PickPhoto = async (source) => {
  if (localStorage.getItem("device.photos") === "denied") return "denied";
  const original = await launchPicker(source);
  if (!original) return "cancelled";
  try {
    const { base64 } = await shrink(original, true);
    return Uint8Array.from(atob(base64!), (character) => character.charCodeAt(0));
  } finally {
    URL.revokeObjectURL(original);
  }
};
