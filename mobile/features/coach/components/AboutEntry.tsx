import type { Day } from "@habit-coach/core/day";
import { QUESTIONS } from "@habit-coach/core/reflections/answers";
import type { Reflection } from "@habit-coach/core/schemas/records";
import type { ReactElement } from "react";

import { Card } from "@/components/ui/Card";
import { Words } from "@/components/ui/Words";
import { openEntry } from "@/features/reflection/navigation";
import { shortDate } from "@/lib/text/dates";
import { t } from "@/locales";

import { asSentence } from "../paragraphs";
import type { Send } from "../send";
import { Suggestions } from "./Suggestions";

interface AboutEntryProps {
  entry: Reflection;
  today: Day;
  send: Send;
}

/** The opening after "Talk it over": the entry, and ways into it. */
export function AboutEntry({ entry, today, send }: AboutEntryProps): ReactElement {
  const date = shortDate(entry.date, today);
  const messages: Parameters<Send>[] = [[t("coach.starters.latest-entry", { date })]];
  if (entry.goal.trim()) {
    const goal = asSentence(entry.goal);
    messages.push([t("coach.opening.goal.planMessage", { goal }), "if-then"]);
  }
  messages.push([t("coach.opening.about.review", { date }), "evening-review"]);
  return (
    <>
      <Words level={2} kind="heading">
        {t("coach.opening.about.title", { date: date })}
      </Words>
      <Card
        eyebrow={t("coach.opening.about.eyebrow", { score: entry.score })}
        onPress={() => openEntry(entry.date)}
      >
        {QUESTIONS.filter((answer) => entry[answer].trim()).map((answer) => (
          <Words key={answer} kind="small" tone="soft" numberOfLines={3}>
            <Words kind="label">{t(`coach.opening.about.${answer}`)}:</Words> {entry[answer].trim()}
          </Words>
        ))}
      </Card>
      <Suggestions messages={messages} send={send} />
    </>
  );
}
