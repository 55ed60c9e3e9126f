import { type ReactElement, useState } from "react";

import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { HelpLines } from "@/features/help/HelpLines";
import { t } from "@/locales";

/** Crisis help needs no account. */
export function HelpLink(): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button kind="link" label={t("access.help")} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={t("help.open")} onClose={() => setOpen(false)}>
          <HelpLines />
        </Sheet>
      )}
    </>
  );
}
