import type { ReactElement } from "react";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Words } from "@/components/ui/Words";
import { t } from "@/locales";

import type { SignInFailure } from "../hooks/useSignIn";

export function FailureCard({ message, retry }: SignInFailure): ReactElement {
  return (
    <Card tone="danger" role="alert" aria-live="polite">
      <Words kind="strong">{t("signIn.failed")}</Words>
      <Words kind="small" tone="soft">
        {message}
      </Words>
      <Button kind="plain" label={t("common.retry")} onPress={retry} />
    </Card>
  );
}
