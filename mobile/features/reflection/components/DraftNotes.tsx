import type { Day } from "@habit-coach/core/day";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useStore } from "zustand";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { confirm } from "@/components/ui/confirm";
import { Words } from "@/components/ui/Words";
import { relativeDate } from "@/lib/text/dates";
import { t } from "@/locales";

import { drafts } from "../drafts";
import type { FormStore } from "../hooks/useReflectionForm";

interface NoteProps {
  text: string;
  action: string;
  onPress: () => void;
}

function Note({ text, action, onPress }: NoteProps): ReactElement {
  return (
    <Card style={{ flexDirection: "row", alignItems: "center", paddingVertical: 0 }}>
      <Words kind="small" tone="soft" style={{ flex: 1 }}>
        {text}
      </Words>
      <Button kind="link" tone="action" label={action} onPress={onPress} />
    </Card>
  );
}

/** Says that this is a draft, or else that an earlier night still has one. */
export function DraftNotes({
  store,
  today,
}: {
  store: FormStore;
  today: Day;
}): ReactElement | null {
  const { date, step, opened, startAgain } = store.getState();
  const resumed = useStore(store, (state) => state.resumed);
  const [earlier] = useState(() =>
    Object.keys(drafts.get())
      .filter((day) => day < date)
      .sort()
      .pop(),
  );

  async function discard(): Promise<void> {
    const agreed = await confirm({
      title: t("reflection.draft.discardTitle"),
      body: t("reflection.draft.discardBody"),
      action: t("reflection.draft.discard"),
      danger: true,
    });
    if (agreed) startAgain();
  }

  if (resumed) {
    return (
      <Note
        text={t(opened.score ? "reflection.draft.restoredEdit" : "reflection.draft.restored")}
        action={t("reflection.draft.discard")}
        onPress={discard}
      />
    );
  }
  if (!earlier || step > 1 || date !== today) return null;
  return (
    <Note
      text={t("reflection.draft.unfinished", { date: relativeDate(earlier, today) })}
      action={t("reflection.draft.resume")}
      onPress={() => router.replace({ pathname: "/reflect", params: { date: earlier } })}
    />
  );
}
