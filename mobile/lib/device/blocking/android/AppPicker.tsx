import { type ReactElement, useEffect, useState } from "react";

import { ErrorCard } from "@/components/states/StateCard";
import { Button } from "@/components/ui/Button";
import { Field } from "@/components/ui/Field";
import { RowGroup, SwitchRow } from "@/components/ui/ListRows";
import { Sheet } from "@/components/ui/Sheet";
import { Words } from "@/components/ui/Words";
import { t } from "@/locales";
import { appBlocker, type InstalledApp } from "@/modules/app-blocker/src/AppBlocker";

import type { AppPickerProps } from "../types";
import { packagesOf, tokenOf } from "./token";

async function listApps(): Promise<InstalledApp[]> {
  const apps = (await appBlocker?.listApps()) ?? [];
  return [...apps].sort((a, b) => a.name.localeCompare(b.name));
}

/** Android has no system picker, so this lists the installed apps. Each switch takes effect at once. */
export function AppPicker({ token, onPick, onClose }: AppPickerProps): ReactElement {
  const [apps, setApps] = useState<InstalledApp[] | "loading" | "failed">("loading");
  useEffect(() => {
    if (apps === "loading") listApps().then(setApps, () => setApps("failed"));
  }, [apps]);

  const done = (
    <Button label={t("appPicker.done", { count: packagesOf(token).length })} onPress={onClose} />
  );
  return (
    <Sheet title={t("appPicker.title")} onClose={onClose} footer={done}>
      {apps === "loading" && <Words tone="soft">{t("common.loading")}</Words>}
      {apps === "failed" && (
        <ErrorCard title={t("appPicker.failed")} onRetry={() => setApps("loading")} />
      )}
      {Array.isArray(apps) && <AppList apps={apps} token={token} onPick={onPick} />}
    </Sheet>
  );
}

type AppListProps = Omit<AppPickerProps, "onClose"> & { apps: InstalledApp[] };

function AppList({ apps, token, onPick }: AppListProps): ReactElement {
  const [query, setQuery] = useState("");
  // An uninstalled app has no row to switch off, so it leaves the selection.
  const chosen = packagesOf(token).filter((id) => apps.some((app) => app.id === id));
  const shown = apps.filter((app) => app.name.toLowerCase().includes(query.trim().toLowerCase()));

  return (
    <>
      <Field
        label={t("appPicker.search")}
        value={query}
        onChangeText={setQuery}
        autoCorrect={false}
      />
      {shown.length === 0 ? (
        <Words tone="soft">{t("appPicker.none")}</Words>
      ) : (
        <RowGroup>
          {shown.map(({ id, name }) => (
            <SwitchRow
              key={id}
              label={name}
              value={chosen.includes(id)}
              onChange={(on) =>
                onPick(tokenOf(on ? [...chosen, id] : chosen.filter((other) => other !== id)))
              }
            />
          ))}
        </RowGroup>
      )}
      <Words kind="caption" tone="muted">
        {t("appPicker.essential")}
      </Words>
    </>
  );
}
