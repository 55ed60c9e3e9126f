import isLength from "validator/lib/isLength.js";
import * as z from "zod";

import { LIMITS } from "../limits";

export const id = z.string().min(1).max(200);
export const day = z.iso.date("Use a real date, written YYYY-MM-DD.");
export const instant = z.iso.datetime({ offset: true, error: "Use an ISO 8601 date and time." });
export const clockTime = z.iso.time({ precision: -1, error: "Use a time from 00:00 to 23:59." });
export const localTime = z.iso.datetime({
  local: true,
  error: "Use a local time, written YYYY-MM-DDTHH:mm.",
});

export const weekdays = z.array(z.int().min(0).max(6)).min(1, "Pick at least one day.").max(7);

// A joined emoji, a flag or a letter with its accents is one character to the person who typed it.
const CONTINUATION = /\u200d.|[\u{1f3fb}-\u{1f3ff}\u{e0020}-\u{e007f}\p{M}]/gu;
const FLAG = /[\u{1f1e6}-\u{1f1ff}]{2}/gu;
const MOST_UNITS_PER_CHARACTER = 16;

function fitsIn(value: string, max: number): boolean {
  if (value.length <= max) return true;
  if (value.length > max * MOST_UNITS_PER_CHARACTER) return false;
  return isLength(value.replace(CONTINUATION, "").replace(FLAG, "F"), { max });
}

/** Free text, kept exactly as typed. */
export function text(max: number = LIMITS.textField): z.ZodString {
  return z
    .string()
    .refine((value) => fitsIn(value, max), `Keep it to ${max.toLocaleString("en")} characters.`);
}

export function name(max: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, "Give it a name.")
    .refine((value) => fitsIn(value, max), `Keep the name to ${max} characters.`);
}
