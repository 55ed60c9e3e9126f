import type { Day } from "@habit-coach/core/day";
import { router } from "expo-router";
import MessageCircle from "lucide-react-native/icons/message-circle";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/Button";
import { t } from "@/locales";

/** Opens the coach on one night's entry. */
export function TalkButton({ date }: { date: Day }): ReactElement {
  return (
    <Button
      kind="plain"
      tone="insight"
      icon={MessageCircle}
      label={t("reflection.summary.talk")}
      onPress={() => router.dismissTo({ pathname: "/coach", params: { about: date } })}
      style={{ flexGrow: 1 }}
    />
  );
}
