import type { ErrorBoundaryProps } from "expo-router";
import type { ReactElement } from "react";

import { t } from "@/locales";

import { Centred } from "./Centred";
import { ErrorCard } from "./StateCard";

export function Recovery({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Centred>
      <ErrorCard title={t("common.crash.title")} body={t("common.crash.body")} onRetry={retry} />
    </Centred>
  );
}
