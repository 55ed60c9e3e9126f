import { simulatedState } from "../simulated";
import { launchPicker, shrink } from "./shrink";
import type { PickPhoto } from "./types";

// A browser asks no permission to pick a file.
const access = simulatedState<"granted" | "denied">("photos", "granted");

export const pickPhoto: PickPhoto = async (source) => {
  if (access.read() === "denied") return "denied";
  const original = await launchPicker(source);
  if (!original) return "cancelled";
  try {
    const { base64 } = await shrink(original, true);
    return Uint8Array.from(atob(base64!), (character) => character.charCodeAt(0));
  } finally {
    URL.revokeObjectURL(original);
  }
};
