import type { Keychain } from "./credentials";

const KEY = "habit-coach/session";

export const keychain: Keychain = {
  read: async () => JSON.parse(localStorage.getItem(KEY) ?? "null"),
  async write(credentials) {
    if (credentials) localStorage.setItem(KEY, JSON.stringify(credentials));
    else localStorage.removeItem(KEY);
  },
  watch(listener) {
    window.addEventListener("storage", ({ key }) => {
      if (key === KEY || key === null) listener();
    });
  },
};
