import { AppState } from "react-native";

export function onForeground(listener: () => void): () => void {
  const appState = AppState.addEventListener("change", (state) => {
    if (state === "active") listener();
  });
  return () => appState.remove();
}

/** Runs `task` once a call, never two at a time. A failure is logged, and the next call tries again. */
export function inTurn(task: () => Promise<void>): () => Promise<void> {
  let last = Promise.resolve();
  return () => (last = last.then(task).catch((error: unknown) => console.warn(error)));
}
