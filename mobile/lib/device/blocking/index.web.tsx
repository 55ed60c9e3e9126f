import { shieldedAt, steadyFor } from "@habit-coach/core/blocking/plan";
import { type ReactElement, useState } from "react";

import { Button } from "@/components/ui/Button";
import { RowGroup, SwitchRow } from "@/components/ui/ListRows";
import { Sheet } from "@/components/ui/Sheet";
import { Words } from "@/components/ui/Words";
import { t } from "@/locales";

import { simulatedState } from "../simulated";
import type { AppPickerProps, Blocker, BlockPermission, BlockPlan } from "./types";

const access = simulatedState<BlockPermission>("blocking.access", "granted");
const shielded = simulatedState<string[]>("blocking.shielded", []);

const appsIn = (token: string | null): string[] => (token ? token.split(",") : []);

let timer: ReturnType<typeof setTimeout> | undefined;

function enforce(plan: BlockPlan): void {
  clearTimeout(timer);
  const tokens = access.read() === "granted" ? shieldedAt(plan, Date.now()) : [];
  shielded.write([...new Set(tokens.flatMap(appsIn))].sort());
  if (plan.now || plan.schedules.length > 0) {
    timer = setTimeout(() => enforce(plan), steadyFor(plan, Date.now()));
  }
}

function AppPicker({ token, onPick, onClose }: AppPickerProps): ReactElement {
  const [chosen, setChosen] = useState(appsIn(token));
  function finish(): void {
    onPick(chosen.join(",") || null);
    onClose();
  }
  return (
    <Sheet title={t("focus.picker.title")} onClose={onClose}>
      <Words kind="small" tone="soft">
        {t("focus.picker.simulated")}
      </Words>
      <RowGroup>
        {t("focus.picker.apps", { returnObjects: true }).map((app) => (
          <SwitchRow
            key={app}
            label={app}
            value={chosen.includes(app)}
            onChange={(on) =>
              setChosen(on ? [...chosen, app] : chosen.filter((other) => other !== app))
            }
          />
        ))}
      </RowGroup>
      <Button label={t("common.done")} onPress={finish} />
    </Sheet>
  );
}

/** A browser cannot block apps. This one keeps the list of what a phone would shield. */
export const blocker: Blocker = {
  simulated: true,
  permission: async () => access.read(),
  async requestPermission() {
    if (access.read() === "askable") access.write("granted");
    return access.read();
  },
  // There are no system settings to open, so this stands for allowing it there.
  openSettings: () => access.write("granted"),
  async apply(plan) {
    enforce(plan);
    return access.read() === "granted" ? null : "permission";
  },
  countApps: (token) => appsIn(token).length,
  AppPicker,
};
