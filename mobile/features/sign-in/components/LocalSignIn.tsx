import { type ReactElement, useState } from "react";

import { Button } from "@/components/ui/Button";
import { Field } from "@/components/ui/Field";
import { Column } from "@/components/ui/Flex";
import { Words } from "@/components/ui/Words";
import { useServerConfig } from "@/features/access/useServerConfig";
import { getToday } from "@/lib/time/today";
import { t } from "@/locales";

import { useSignIn } from "../hooks/useSignIn";
import { FailureCard } from "./FailureCard";

export function LocalSignIn(): ReactElement {
  const { value: config } = useServerConfig();
  const { running, failure, attempt } = useSignIn();
  const [name, setName] = useState("");
  const [code, setCode] = useState("");
  const [submitted, setSubmitted] = useState(false);

  if (config && !config.localMode) return <Words centred>{t("signIn.local.wrongServer")}</Words>;

  const signInAs = (provider: string, idToken: string): Promise<void> =>
    attempt(provider, async () => ({ idToken, pairingCode: code.replace(/\D/g, "") || undefined }));

  function submit(): void {
    setSubmitted(true);
    if (name.trim() && !running) void signInAs("local", name);
  }

  const nameRefused = failure?.field === "idToken" ? failure.message : null;
  const codeRefused = failure?.field === "pairingCode" ? failure.message : null;
  return (
    <Column gap="md" testID="local-sign-in">
      <Field
        label={t("signIn.local.name")}
        value={name}
        onChangeText={setName}
        onSubmitEditing={submit}
        autoComplete="name"
        autoCorrect={false}
        enterKeyHint="go"
        error={submitted && !name.trim() ? t("signIn.local.nameMissing") : nameRefused}
      />
      {(config?.needsPairingCode || codeRefused || code !== "") && (
        <Field
          label={t("signIn.local.code")}
          placeholder={t("signIn.local.codeHint")}
          value={code}
          onChangeText={setCode}
          onSubmitEditing={submit}
          inputMode="numeric"
          error={codeRefused}
        />
      )}
      {failure && !nameRefused && !codeRefused && <FailureCard {...failure} />}
      <Column>
        <Button
          label={t("signIn.local.continue")}
          busy={running === "local"}
          disabled={!!running}
          onPress={submit}
        />
        <Button
          kind="plain"
          label={t("signIn.local.sample")}
          busy={running === "sample"}
          disabled={!!running}
          onPress={() => signInAs("sample", getToday())}
        />
      </Column>
      <Words kind="caption" tone="muted" centred>
        {t("signIn.local.about")}
      </Words>
    </Column>
  );
}
