import type { ReactElement, ReactNode } from "react";

import { Skeleton } from "@/components/states/Skeleton";
import { ErrorCard } from "@/components/states/StateCard";
import { t } from "@/locales";

import { type Library, loadPassages, usePassages } from "../hooks/usePassages";

export function WithPassages({
  children,
}: {
  children: (library: Library) => ReactNode;
}): ReactElement {
  const { library, failed } = usePassages();
  if (library) return <>{children(library)}</>;
  if (!failed) return <Skeleton />;
  return (
    <ErrorCard
      title={t("passage.loadFailed")}
      body={t("common.loadFailed.body")}
      onRetry={loadPassages}
    />
  );
}
