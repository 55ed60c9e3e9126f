import { router } from "expo-router";
import Brain from "lucide-react-native/icons/brain";
import Eraser from "lucide-react-native/icons/eraser";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import type { ReactElement } from "react";

import { confirm } from "@/components/ui/confirm";
import { noticeFailure } from "@/components/ui/notice";
import { RoundButton } from "@/components/ui/RoundButton";
import { Screen } from "@/components/ui/Screen";
import { Gate } from "@/features/access/Gate";
import { useRecords } from "@/lib/store/records";
import { t } from "@/locales";

import { clearConversation } from "./actions";
import { Chat } from "./components/Chat";

async function askToClear(): Promise<void> {
  const wording = t("coach.clear", { returnObjects: true });
  if (await confirm({ ...wording, danger: true })) await clearConversation();
}

function Actions(): ReactElement {
  const anything = useRecords("CoachMessage").size > 0;
  return (
    <>
      {anything && (
        <RoundButton
          icon={Eraser}
          label={t("coach.clear.open")}
          onPress={() => noticeFailure(askToClear())}
        />
      )}
      <RoundButton
        icon={Brain}
        label={t("coach.knows.title")}
        onPress={() => router.push("/coach-knows")}
      />
      <RoundButton icon={LifeBuoy} label={t("coach.help")} onPress={() => router.push("/help")} />
    </>
  );
}

export function CoachScreen(): ReactElement {
  return (
    <Gate needs="ai" title={t("coach.title")} tab>
      <Screen tab scroll={false} title={t("coach.title")} actions={<Actions />}>
        <Chat />
      </Screen>
    </Gate>
  );
}
