import { type Help, helpFor } from "@habit-coach/core/safety/helplines";
import type { Risk } from "@habit-coach/core/safety/risk";

import { SUPPORT } from "./support-wording";

export interface SupportOptions {
  /** How many supportive replies this conversation has had already. `true` counts as one. */
  followUp?: number | boolean;
}

function howToReach({ name, phone, takesTexts }: Help): string {
  if (!phone) return "find a free crisis line near you at findahelpline.com";
  return `${takesTexts ? "call or text" : "call"} ${phone} (${name}) at any hour`;
}

/** What the coach says instead of coaching. Empty when there is no risk. */
export function supportText(
  risk: Risk,
  region: string | null | undefined,
  { followUp = 0 }: SupportOptions = {},
): string {
  if (risk.level === "none") return "";
  const { first, later } =
    SUPPORT[risk.topic ?? (risk.level === "crisis" ? "suicide" : "low-mood")];
  const earlier = Number(followUp);
  const help = helpFor(region);
  return (earlier > 0 ? later[(earlier - 1) % later.length]! : first)
    .replace("{line}", howToReach(help))
    .replace("{emergency}", help.emergency ?? "your local emergency number");
}
