import { type ReactElement, useState } from "react";

import { LinkRow } from "@/components/ui/ListRows";
import { blocker } from "@/lib/device/blocking";
import { t } from "@/locales";

interface AppsRowProps {
  token: string | null;
  onChange: (token: string | null) => void;
}

export function AppsRow({ token, onChange }: AppsRowProps): ReactElement {
  const [picking, setPicking] = useState(false);
  const detail = token ? t("focus.chosen", { count: blocker.countApps(token) }) : t("focus.noApps");
  return (
    <>
      <LinkRow label={t("focus.apps")} detail={detail} onPress={() => setPicking(true)} />
      {picking && (
        <blocker.AppPicker token={token} onPick={onChange} onClose={() => setPicking(false)} />
      )}
    </>
  );
}
