import type { LocalTime } from "@habit-coach/core/day";

const formats = new Map<string, Intl.DateTimeFormat>();

/** A profile may hold any text as its zone. One that the runtime does not know counts as UTC. */
function formatFor(timeZone: string): Intl.DateTimeFormat {
  let format = formats.get(timeZone);
  if (format) return format;
  try {
    // Swedish is the locale that writes dates as ISO 8601 does.
    format = new Intl.DateTimeFormat("sv-SE", { timeZone, dateStyle: "short", timeStyle: "short" });
  } catch {
    return formatFor("UTC");
  }
  formats.set(timeZone, format);
  return format;
}

export function localTimeIn(timeZone: string, instant: Date): LocalTime {
  return formatFor(timeZone).format(instant).replace(" ", "T");
}
