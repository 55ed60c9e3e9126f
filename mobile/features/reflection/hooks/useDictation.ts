import { addSpoken } from "@habit-coach/core/reflections/dictated";
import { useFocusEffect } from "expo-router";
import { useCallback, useEffect, useRef, useState } from "react";
import { AppState } from "react-native";

import { dictation } from "@/lib/device/dictation";
import type { DictationFailure, Listening, Recogniser } from "@/lib/device/dictation/types";
import { isOnline } from "@/lib/sync/status";

interface DictationControl {
  offered: boolean;
  /** Where the voice is being turned into text, while it listens. */
  place: Recogniser["place"] | null;
  failure: DictationFailure | null;
  toggle(): void;
}

// Remembered, so that the button is there from the first frame of the next field.
let lastOffered = false;

/** Adds live speech to `text`. Any other change to `text`, such as typing, ends the dictation. */
export function useDictation(text: string, onSpoken: (text: string) => void): DictationControl {
  const [offered, setOffered] = useState(lastOffered);
  const [place, setPlace] = useState<DictationControl["place"]>(null);
  const [failure, setFailure] = useState<DictationFailure | null>(null);
  const latest = useRef({ text, onSpoken });
  const session = useRef<{ listening?: Listening; written: Set<string> } | null>(null);

  const cancel = useCallback(() => {
    session.current?.listening?.cancel();
    session.current = null;
    setPlace(null);
  }, []);

  useEffect(() => {
    const changed = text !== latest.current.text;
    latest.current = { text, onSpoken };
    if (changed && session.current?.listening && !session.current.written.has(text)) cancel();
  });

  useFocusEffect(
    useCallback(() => {
      function refresh(): void {
        dictation.isOffered().then(
          (isOffered) => setOffered((lastOffered = isOffered)),
          () => setOffered(false),
        );
      }
      refresh();
      const appState = AppState.addEventListener("change", (state) => {
        if (state === "active") refresh();
        // A permission prompt also sends an Android app to the background, before it listens.
        if (state === "background" && session.current?.listening) cancel();
      });
      return () => {
        appState.remove();
        cancel();
      };
    }, [cancel]),
  );

  const toggle = useCallback(() => {
    function end(reason: DictationFailure | null): void {
      cancel();
      setFailure(reason);
      if (reason === "denied") setOffered((lastOffered = false));
    }

    async function start(): Promise<void> {
      const own: NonNullable<typeof session.current> = { written: new Set() };
      session.current = own;
      setFailure(null);
      const recogniser = await dictation.prepare();
      if (session.current !== own) return;
      if (!recogniser) return end("denied");
      if (recogniser.place !== "device" && !isOnline()) return end("needs-connection");

      const typed = latest.current.text;
      let settled = typed;
      setPlace(recogniser.place);
      own.listening = dictation.listen(recogniser, {
        onWords(words, final) {
          const next = addSpoken(settled, words);
          if (final) settled = next;
          if (next === typed) return;
          own.written.add(next);
          latest.current.onSpoken(next);
        },
        // Falling silent after speaking is how a dictation usually ends.
        onEnd: (reason) => end(reason === "heard-nothing" && settled !== typed ? null : reason),
      });
    }

    if (session.current) session.current.listening?.finish();
    else start().catch(() => end("failed"));
  }, [cancel]);

  return { offered, place, failure, toggle };
}
