import { BLOCK_MINUTES, clampMinutes } from "@habit-coach/core/blocking/plan";
import { useLocalSearchParams } from "expo-router";
import Shield from "lucide-react-native/icons/shield";
import { type ReactElement, useState } from "react";

import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { FieldError } from "@/components/ui/FieldError";
import { Row } from "@/components/ui/Flex";
import { Hero } from "@/components/ui/Hero";
import { ControlRow, RowGroup } from "@/components/ui/ListRows";
import { noticeFailure } from "@/components/ui/notice";
import { Stepper } from "@/components/ui/Stepper";
import { Words } from "@/components/ui/Words";
import { t } from "@/locales";

import { chosenApps, startBlock } from "../blocks";
import { AppsRow } from "./AppsRow";

const PRESETS = [15, 30, 60, 120];

export function BlockNow(): ReactElement {
  const params = useLocalSearchParams<{ minutes?: string }>();
  const [minutes, setMinutes] = useState(
    clampMinutes(Number(params.minutes) || BLOCK_MINUTES.usual),
  );
  // A coach's plan that could not start its block arrives with its length.
  const [tried, setTried] = useState(!!params.minutes);
  const token = chosenApps.use();

  function start(): void {
    setTried(true);
    if (token) noticeFailure(startBlock(token, minutes));
  }

  return (
    <Hero>
      <Words level={2} kind="heading">
        {t("focus.blockNow")}
      </Words>
      <Row wrap role="radiogroup" aria-label={t("focus.presets")}>
        {PRESETS.map((count) => (
          <Chip
            key={count}
            label={
              count < 60 ? t("focus.short", { count }) : t("focus.hours", { count: count / 60 })
            }
            selected={minutes === count}
            onPress={() => setMinutes(count)}
          />
        ))}
      </Row>
      <RowGroup>
        <ControlRow label={t("focus.minutes")}>
          <Stepper
            label={t("focus.minutes")}
            min={BLOCK_MINUTES.min}
            max={BLOCK_MINUTES.max}
            step={5}
            value={minutes}
            onChange={setMinutes}
          />
        </ControlRow>
        <AppsRow token={token} onChange={(next) => noticeFailure(chosenApps.set(next))} />
      </RowGroup>
      <FieldError message={tried && !token ? t("focus.chooseApps") : undefined} />
      <Button icon={Shield} label={t("focus.start", { count: minutes })} onPress={start} />
    </Hero>
  );
}
