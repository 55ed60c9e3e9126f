// In Chromium, NetInfo listens for a change of connection type, and can miss these events.
export function watchNetwork(listener: (connected: boolean) => void): void {
  window.addEventListener("online", () => listener(true));
  window.addEventListener("offline", () => listener(false));
}
