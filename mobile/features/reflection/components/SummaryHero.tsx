import type { Day } from "@habit-coach/core/day";
import { progressOn } from "@habit-coach/core/habits/stats";
import type { Nights } from "@habit-coach/core/reflections/answers";
import { type Observation, observe } from "@habit-coach/core/reflections/observation";
import { reflectionStreak } from "@habit-coach/core/reflections/streak";
import { weekTrend } from "@habit-coach/core/reflections/week";
import type { Reflection } from "@habit-coach/core/schemas/records";
import Flame from "lucide-react-native/icons/flame";
import type { ReactElement } from "react";

import { FigureBox } from "@/components/ui/FigureBox";
import { Column, Row } from "@/components/ui/Flex";
import { Hero } from "@/components/ui/Hero";
import { Words } from "@/components/ui/Words";
import { gap } from "@/constants/theme";
import { useTracks } from "@/lib/store/records";
import { longDate, shortDate, weekdayName } from "@/lib/text/dates";
import { t } from "@/locales";

import { scoreWord, spokenScore } from "../wording";

function sentence(seen: Observation, score: number, today: Day): string {
  switch (seen.kind) {
    case "highestSince":
      return t("reflection.observation.highestSince", { date: shortDate(seen.since, today) });
    case "habitStreak":
      return t(`reflection.observation.${seen.avoided ? "habitAvoided" : "habitDone"}`, {
        ...seen,
      });
    case "weekday":
      return t("reflection.observation.weekday", {
        score,
        count: seen.count,
        mean: seen.mean.toFixed(1),
        weekday: weekdayName(seen.weekday),
      });
    case "average":
      return t("reflection.observation.average", {
        score,
        count: seen.count,
        mean: seen.mean.toFixed(1),
      });
    default:
      return t(`reflection.observation.${seen.kind}`, { ...seen });
  }
}

interface SummaryHeroProps {
  entry: Reflection;
  nights: Nights;
  today: Day;
  /** Leaves out the observation, which would jar beside words of grief or pain. */
  quiet: boolean;
}

export function SummaryHero({ entry, nights, today, quiet }: SummaryHeroProps): ReactElement {
  const tracks = useTracks();
  const streak = reflectionStreak(nights, today);
  const { complete, scheduled } = progressOn(tracks, entry.date);
  return (
    <Hero style={{ marginTop: gap.sm, paddingVertical: gap.lg }}>
      <Column gap="xs">
        <Words level={1} kind="eyebrow" tone="good" centred>
          {t("reflection.summary.saved")}
        </Words>
        <Column accessible role="img" aria-label={spokenScore(entry.score)} gap="none">
          <Words kind="giant" centred maxFontSizeMultiplier={1.4}>
            {entry.score}
            <Words kind="heading" tone="soft">
              {t("reflection.summary.outOf")}
            </Words>
          </Words>
        </Column>
        <Words kind="label" tone="soft" centred>
          {scoreWord(entry.score)} · {longDate(entry.date, today)}
        </Words>
      </Column>
      <Row>
        <FigureBox
          icon={Flame}
          label={t("reflection.summary.streak")}
          value={t("common.daysShort", { count: streak })}
          spokenValue={t("common.days", { count: streak })}
        />
        <FigureBox
          label={t("reflection.summary.habits")}
          good={scheduled > 0 && complete === scheduled}
          value={scheduled > 0 ? `${complete}/${scheduled}` : "–"}
          spokenValue={
            scheduled > 0
              ? t("reflection.summary.habitsSpoken", { complete, scheduled })
              : t("reflection.summary.noHabits")
          }
        />
        <FigureBox
          label={t("reflection.summary.average")}
          value={(weekTrend(nights, entry.date).mean ?? entry.score).toFixed(1)}
        />
      </Row>
      {!quiet && (
        <Words kind="strong" centred>
          {sentence(observe(entry, nights, tracks), entry.score, today)}
        </Words>
      )}
    </Hero>
  );
}
