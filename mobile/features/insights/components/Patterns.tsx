import { findPatterns, REFLECTIONS_FOR_PATTERNS } from "@habit-coach/core/patterns/find";
import { useIsFocused } from "expo-router";
import Sparkles from "lucide-react-native/icons/sparkles";
import { memo, type ReactElement, useEffect, useMemo } from "react";

import { StateCard } from "@/components/states/StateCard";
import { noticeFailure } from "@/components/ui/notice";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Words } from "@/components/ui/Words";
import { PatternNarrative } from "@/features/recap/PatternNarrative";
import { useRecords, useTracks } from "@/lib/store/records";
import { useToday } from "@/lib/time/today";
import { t } from "@/locales";

import { recordPatterns } from "../actions";
import { PatternCard } from "./PatternCard";

const Found = memo(function Found() {
  const [tracks, reflections, today] = [useTracks(), useRecords("Reflection"), useToday()];
  const patterns = useMemo(
    () => findPatterns(tracks, reflections.values(), today),
    [tracks, reflections, today],
  );
  useEffect(() => noticeFailure(recordPatterns(patterns)), [patterns]);

  if (reflections.size < REFLECTIONS_FOR_PATTERNS) {
    const progress = { count: reflections.size, needed: REFLECTIONS_FOR_PATTERNS };
    const title = t("insights.progress", progress);
    return (
      <StateCard
        tone="insight"
        icon={Sparkles}
        title={title}
        body={t("insights.progressBody", progress)}
      >
        <ProgressBar value={progress.count} max={progress.needed} label={title} />
      </StateCard>
    );
  }
  if (patterns.length === 0) {
    return (
      <StateCard icon={Sparkles} title={t("insights.none.title")} body={t("insights.none.body")} />
    );
  }
  return (
    <>
      {patterns.map((pattern) => (
        <PatternCard key={pattern.habitId} pattern={pattern} />
      ))}
      <Words kind="caption" tone="muted">
        {t("insights.caveat")}
      </Words>
      <PatternNarrative patterns={patterns} />
    </>
  );
});

/** Only while in view: otherwise every tap on Today would work through the whole history. */
export function Patterns(): ReactElement | null {
  return useIsFocused() ? <Found /> : null;
}
