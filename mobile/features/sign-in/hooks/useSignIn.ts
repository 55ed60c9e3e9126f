import { getCalendars } from "expo-localization";
import { useState } from "react";

import { ApiError, OfflineError } from "@/lib/api/client";
import type { Credential } from "@/lib/device/identity/types";
import { signIn } from "@/lib/session/session";
import { t } from "@/locales";

export interface SignInFailure {
  message: string;
  /** The request's field that the server refused, if it named one. */
  field?: string;
  retry: () => void;
}

interface SignInAttempt {
  /** The provider being tried. */
  running?: string;
  failure?: SignInFailure;
  /** `prove` resolves to null when the user backs out. */
  attempt(provider: string, prove: () => Promise<Credential | null>): Promise<void>;
}

function explain(error: unknown): Omit<SignInFailure, "retry"> {
  if (error instanceof OfflineError) return { message: t("signIn.unreachable") };
  if (!(error instanceof ApiError)) return { message: t("signIn.unexpected") };
  const [, field, message = error.message] = /^(\w+): (.+)/.exec(error.message) ?? [];
  return { field, message };
}

export function useSignIn(): SignInAttempt {
  const [state, setState] = useState<Omit<SignInAttempt, "attempt">>({});

  async function attempt(provider: string, prove: () => Promise<Credential | null>): Promise<void> {
    setState({ running: provider });
    try {
      const credential = await prove();
      const timezone = getCalendars()[0].timeZone ?? undefined;
      if (credential) await signIn({ provider, timezone, ...credential });
      setState({});
    } catch (error) {
      setState({ failure: { ...explain(error), retry: () => attempt(provider, prove) } });
    }
  }

  return { ...state, attempt };
}
