import { MINUTE_MS } from "@habit-coach/core/blocking/plan";
import { localTimeOf } from "@habit-coach/core/day";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/Button";
import { confirm } from "@/components/ui/confirm";
import { Hero } from "@/components/ui/Hero";
import { noticeFailure } from "@/components/ui/notice";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Words } from "@/components/ui/Words";
import { t } from "@/locales";

import { endBlockEarly } from "../blocks";
import { useRunning } from "../useRunning";

async function askToEnd(): Promise<void> {
  if (await confirm(t("focus.confirmEnd", { returnObjects: true }))) noticeFailure(endBlockEarly());
}

/** A started block. It counts down only while the system enforces it, and can always be ended. */
export function OpenBlock(): ReactElement {
  const {
    running: { now },
    time,
  } = useRunning();
  return (
    <Hero>
      <Words level={2} kind="subheading">
        {now
          ? t("focus.until", { time: localTimeOf(new Date(now.endsAt)).slice(11) })
          : t("focus.waiting")}
      </Words>
      {now && (
        <>
          <Words kind="giant">
            {t("focus.left", { count: Math.ceil((now.endsAt - time) / MINUTE_MS) })}
          </Words>
          <ProgressBar
            label={t("focus.progress")}
            value={time - now.startsAt}
            max={now.endsAt - now.startsAt}
          />
        </>
      )}
      <Button kind="plain" label={t("focus.endEarly")} onPress={askToEnd} />
    </Hero>
  );
}
