import { useEffect, useState } from "react";

const PAUSE_MS = 400;

/** Whether `text` has stood unchanged for a moment. */
export function usePaused(text: string): boolean {
  const [settled, setSettled] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settled === text;
}
