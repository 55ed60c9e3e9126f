import SearchX from "lucide-react-native/icons/search-x";
import type { ReactElement } from "react";

import { StateCard } from "@/components/states/StateCard";
import { Screen } from "@/components/ui/Screen";
import { t } from "@/locales";

export function MissingHabit(): ReactElement {
  return (
    <Screen title={t("habits.title")}>
      <StateCard icon={SearchX} title={t("habits.missing.title")} body={t("habits.missing.body")} />
    </Screen>
  );
}
