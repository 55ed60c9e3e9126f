import { type ReactElement, useEffect } from "react";
import { create } from "zustand";

import { t } from "@/locales";

import { Button } from "./Button";
import { Column } from "./Flex";
import { SheetPanel } from "./SheetPanel";
import { SheetWindow, useOpenWindows } from "./SheetWindow";
import { Words } from "./Words";

interface Question {
  title: string;
  body: string;
  action: string;
  cancel?: string;
  danger?: boolean;
}

type OpenQuestion = Question & { answer: (agreed: boolean) => void };

const OWN_WINDOW = "question";

export const useOpenQuestion = create<{ open?: OpenQuestion }>(() => ({}));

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

export function QuestionPanel({ open }: { open: OpenQuestion }): ReactElement {
  return (
    <SheetPanel title={open.title} onClose={() => open.answer(false)}>
      <Words role="alert" tone="soft">
        {open.body}
      </Words>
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
    </SheetPanel>
  );
}

/** Asks when no sheet is open. An open one asks in its own window: iOS refuses a second modal. */
export function ConfirmHost(): ReactElement | null {
  const { open } = useOpenQuestion();
  const inSheet = useOpenWindows(({ ids }) => ids.some((id) => id !== OWN_WINDOW));
  // The host goes when a session ends, and its question must not be put to the next account.
  useEffect(() => () => useOpenQuestion.getState().open?.answer(false), []);
  if (!open || inSheet) return null;
  return (
    <SheetWindow id={OWN_WINDOW} label={open.title} onClose={() => open.answer(false)}>
      <QuestionPanel open={open} />
    </SheetWindow>
  );
}
