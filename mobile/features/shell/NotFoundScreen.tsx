import { router } from "expo-router";
import Compass from "lucide-react-native/icons/compass";
import type { ReactElement } from "react";

import { Centred } from "@/components/states/Centred";
import { StateCard } from "@/components/states/StateCard";
import { Button } from "@/components/ui/Button";
import { t } from "@/locales";

export function NotFoundScreen(): ReactElement {
  return (
    <Centred>
      <StateCard icon={Compass} title={t("common.notFound.title")} body={t("common.notFound.body")}>
        <Button label={t("common.notFound.action")} onPress={() => router.replace("/")} />
      </StateCard>
    </Centred>
  );
}
