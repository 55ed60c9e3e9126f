import type { ReactElement } from "react";

import { Chip } from "@/components/ui/Chip";
import { Column, Row } from "@/components/ui/Flex";
import { noticeFailure } from "@/components/ui/notice";
import { Screen } from "@/components/ui/Screen";
import { Words } from "@/components/ui/Words";
import { useProfile, useRecords } from "@/lib/store/records";
import { savePreferences } from "@/lib/store/write";
import { useToday } from "@/lib/time/today";
import { t } from "@/locales";

import { Goals } from "./knows/Goals";
import { Notes } from "./knows/Notes";
import { Plans } from "./knows/Plans";

const TONES = ["gentle", "direct"] as const;

function Tone(): ReactElement {
  const { coachTone = "gentle" } = useProfile();
  return (
    <Column>
      <Words level={2} kind="subheading">
        {t("coach.knows.tone.title")}
      </Words>
      <Row role="radiogroup" aria-label={t("coach.knows.tone.title")}>
        {TONES.map((tone) => (
          <Chip
            key={tone}
            label={t(`coach.knows.tone.${tone}`)}
            selected={tone === coachTone}
            onPress={() => noticeFailure(savePreferences({ coachTone: tone }))}
            style={{ flex: 1 }}
          />
        ))}
      </Row>
      <Words kind="small" tone="muted">
        {t(`coach.knows.tone.${coachTone}Hint`)}
      </Words>
    </Column>
  );
}

/** Not gated: these are the user's own notes, and nothing here calls the model. */
export function KnowsScreen(): ReactElement {
  const today = useToday();
  const reflections = useRecords("Reflection").size;
  const habits = useRecords("Habit").size;
  return (
    <Screen title={t("coach.knows.title")}>
      <Column gap="lg">
        <Words kind="small" tone="soft">
          {t("coach.knows.sources", { reflections, habits })}
        </Words>
        <Tone />
        <Notes />
        <Plans today={today} />
        <Goals today={today} />
      </Column>
    </Screen>
  );
}
