import { type Help, helpFor } from "@habit-coach/core/safety/helplines";
import type { Risk } from "@habit-coach/core/safety/risk";

import { EASED, IN_CASE, SUPPORT } from "./support-wording";

export interface SupportOptions {
  /** How many supportive replies this conversation has had already. `true` counts as one. */
  followUp?: number | boolean;
}

function howToReach({ name, phone, takesTexts }: Help): string {
  if (!phone) return "find a free crisis line near you at findahelpline.com";
  return `${takesTexts ? "call or text" : "call"} ${phone} (${name}) at any hour`;
}

function withHelp(wording: string, region: string | null | undefined): string {
  const help = helpFor(region);
  return wording
    .replace("{line}", howToReach(help))
    .replace("{emergency}", help.emergency ?? "your local emergency number");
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
  return withHelp(earlier > 0 ? later[(earlier - 1) % later.length]! : first, region);
}

/** What follows a reply to words that may or may not signal a crisis. */
export function inCaseText(region: string | null | undefined): string {
  return withHelp(IN_CASE, region);
}

/** The answer to someone who has said that they are safe, after which coaching goes on. */
export function easedText(region: string | null | undefined): string {
  return withHelp(EASED, region);
}
