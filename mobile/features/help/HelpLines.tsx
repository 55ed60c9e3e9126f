import { helpFor } from "@habit-coach/core/safety/helplines";
import { getLocales } from "expo-localization";
import Globe from "lucide-react-native/icons/globe";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Phone from "lucide-react-native/icons/phone";
import type { ReactElement } from "react";
import { Linking } from "react-native";

import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/Flex";
import { showNotice } from "@/components/ui/notice";
import { Words } from "@/components/ui/Words";
import { t } from "@/locales";

/** A tablet cannot dial, so a link that will not open is spelt out. */
export function reach(scheme: "tel:" | "sms:" | "", address: string): void {
  Linking.openURL(scheme + address.replaceAll(" ", "")).catch(() =>
    showNotice(t("help.cannotOpen", { address })),
  );
}

export const siteName = (url: string): string => url.replace(/^https:\/\/(www\.)?/, "");

/** The region's crisis line and emergency number, each one tap away. */
export function HelpLines(): ReactElement {
  const { name, phone, takesTexts, url, emergency } = helpFor(getLocales()[0].regionCode);
  return (
    <Column>
      <Words kind="strong">{name}</Words>
      <Words kind="small" tone="soft">
        {t(phone ? "help.lineIs" : "help.directoryIs")}
      </Words>
      {phone && (
        <Button
          icon={Phone}
          label={t("help.call", { phone })}
          onPress={() => reach("tel:", phone)}
        />
      )}
      {phone && takesTexts && (
        <Button
          kind="plain"
          icon={MessageCircle}
          label={t("help.text", { phone })}
          onPress={() => reach("sms:", phone)}
        />
      )}
      <Button
        kind={phone ? "plain" : "main"}
        icon={Globe}
        label={siteName(url)}
        onPress={() => reach("", url)}
      />
      {emergency ? (
        <Button
          kind="link"
          tone="text"
          label={t("help.emergency", { emergency })}
          onPress={() => reach("tel:", emergency)}
        />
      ) : (
        <Words kind="label">{t("help.localEmergency")}</Words>
      )}
    </Column>
  );
}
