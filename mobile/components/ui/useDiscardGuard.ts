import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef } from "react";

import { t } from "@/locales";

import { goBack } from "./BackButton";
import { confirm } from "./confirm";

/** Asks before a changed form is left. Returns the function that leaves once it is saved. */
export function useDiscardGuard(changed: boolean): () => void {
  const navigation = useNavigation();
  const saved = useRef(false);

  usePreventRemove(changed, async ({ data }) => {
    const question = { ...t("common.discard", { returnObjects: true }), danger: true };
    if (saved.current || (await confirm(question))) navigation.dispatch(data.action);
  });

  return () => {
    saved.current = true;
    goBack();
  };
}
