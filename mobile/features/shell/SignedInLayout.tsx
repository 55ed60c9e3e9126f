import { Stack } from "expo-router";
import type { ReactElement } from "react";

import { ConfirmHost } from "@/components/ui/confirm";
import { NoticeHost } from "@/components/ui/notice";
import { LockGate } from "@/features/lock/LockGate";
import { useSession } from "@/lib/session/session";

import { Background } from "./Background";
import { RestoringScreen } from "./RestoringScreen";

export function SignedInLayout(): ReactElement | null {
  const { status } = useSession();
  if (status === "restoring") return <RestoringScreen />;
  if (status !== "ready") return null;
  return (
    <>
      <LockGate>
        <Stack screenOptions={{ headerShown: false }} />
        <ConfirmHost />
        <NoticeHost />
      </LockGate>
      <Background />
    </>
  );
}
