import type { ReactElement } from "react";
import { create } from "zustand";

import { t } from "@/locales";

import { Button } from "./Button";
import { Column } from "./Flex";
import { Sheet } from "./Sheet";
import { Words } from "./Words";

interface Question {
  title: string;
  body: string;
  action: string;
  cancel?: string;
  danger?: boolean;
}

const useOpenQuestion = create<{ open?: Question & { answer: (agreed: boolean) => void } }>(
  () => ({}),
);

/** Asks in a sheet. Unlike `Alert`, it works in a browser and stays under the app lock. */
export function confirm(question: Question): Promise<boolean> {
  useOpenQuestion.getState().open?.answer(false);
  return new Promise((resolve) => {
    function answer(agreed: boolean): void {
      useOpenQuestion.setState({ open: undefined });
      resolve(agreed);
    }
    useOpenQuestion.setState({ open: { ...question, answer } });
  });
}

export function ConfirmHost(): ReactElement | null {
  const { open } = useOpenQuestion();
  if (!open) return null;
  return (
    <Sheet title={open.title} onClose={() => open.answer(false)}>
      <Words tone="soft">{open.body}</Words>
      <Column>
        <Button
          kind={open.danger ? "danger" : "main"}
          label={open.action}
          onPress={() => open.answer(true)}
        />
        <Button
          kind="plain"
          label={open.cancel ?? t("common.cancel")}
          onPress={() => open.answer(false)}
        />
      </Column>
    </Sheet>
  );
}
