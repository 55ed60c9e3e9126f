import { router } from "expo-router";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactElement } from "react";

import { t } from "@/locales";

import { RoundButton } from "./RoundButton";

/** A screen opened by a link has nothing behind it, so it goes to Today. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

export function BackButton({ onPress = goBack }: { onPress?: () => void }): ReactElement {
  return <RoundButton icon={ChevronLeft} label={t("common.back")} onPress={onPress} />;
}
