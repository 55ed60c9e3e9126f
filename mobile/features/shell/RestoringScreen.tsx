import CloudDownload from "lucide-react-native/icons/cloud-download";
import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";

import { Centred } from "@/components/states/Centred";
import { StateCard } from "@/components/states/StateCard";
import { Button } from "@/components/ui/Button";
import { palette } from "@/constants/theme";
import { signOut } from "@/lib/session/session";
import { useOnline } from "@/lib/sync/status";
import { t } from "@/locales";

export function RestoringScreen(): ReactElement {
  const online = useOnline();
  return (
    <Centred>
      <StateCard
        icon={CloudDownload}
        title={t("common.restoring.title")}
        body={t(online ? "common.restoring.body" : "common.restoring.offline")}
      >
        <ActivityIndicator color={palette.action} aria-label={t("common.loading")} />
      </StateCard>
      <Button
        kind="link"
        tone="muted"
        label={t("common.restoring.signOut")}
        onPress={() => void signOut()}
      />
    </Centred>
  );
}
