import type { ReadRisk } from "@habit-coach/core/safety/recent";
import { assessRisk } from "@habit-coach/core/safety/risk";
import { create } from "zustand";

/** The rules alone until the follower has brought the word model, just after Today is drawn. */
export const riskReader = create<{ read: ReadRisk }>(() => ({ read: assessRisk }));

export function useReadRisk(): ReadRisk {
  return riskReader(({ read }) => read);
}

export function getReadRisk(): ReadRisk {
  return riskReader.getState().read;
}
