import type { WidgetDay } from "@habit-coach/core/widgets/timeline";

import { palette } from "@/constants/theme";
import { t } from "@/locales";

export const ROWS = 3;
const COLUMNS = 2;
const REFLECT_LINK = "habitcoach://reflect";

const { surface, text, soft, action, good } = palette;
const colours = { surface, text, soft, action, good };

export interface HabitLine {
  name: string;
  met: boolean;
  spoken: string;
}

/** All that a widget draws, already worded. It holds no null, which iOS's UserDefaults refuses. */
export interface Face {
  colours: typeof colours;
  link: string;
  streak: string;
  streakUnit: string;
  streakLine: string;
  prompt: string;
  heading: string;
  note: string;
  columns: HabitLine[][];
}

function lineOf({ name, met }: WidgetDay["habits"][number], index: number): HabitLine {
  const shown = name ?? t("widgets.hiddenName", { number: index + 1 });
  return { name: shown, met, spoken: t(met ? "widgets.met" : "widgets.unmet", { name: shown }) };
}

function noteOn(habitCount: number): string {
  if (habitCount === 0) return t("widgets.nothingDue");
  const count = habitCount - ROWS * COLUMNS;
  return count > 0 ? t("widgets.more", { count }) : "";
}

/** With no day (signed out, or past the timeline) the face asks for the app to be opened. */
export function faceOf(day: WidgetDay | null): Face {
  const always = { colours, link: REFLECT_LINK, streakUnit: t("widgets.streak") };
  if (!day) {
    const idle = t("widgets.idle");
    const heading = t("widgets.today");
    return {
      ...always,
      streak: "–",
      streakLine: idle,
      prompt: idle,
      heading,
      note: idle,
      columns: [],
    };
  }
  const lines = day.habits.slice(0, ROWS * COLUMNS).map(lineOf);
  return {
    ...always,
    streak: String(day.streak),
    streakLine: t("widgets.streakLine", { count: day.streak }),
    prompt: t(day.reflected ? "widgets.reflected" : "widgets.reflect"),
    heading:
      day.progress.scheduled > 0 ? t("widgets.progress", { ...day.progress }) : t("widgets.today"),
    note: noteOn(day.habits.length),
    columns: Array.from({ length: Math.ceil(lines.length / ROWS) }, (_, column) =>
      lines.slice(column * ROWS, (column + 1) * ROWS),
    ),
  };
}
