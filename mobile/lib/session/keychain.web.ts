import type { Keychain } from "./credentials";

const KEY = "habit-coach/session";
const SIGN_OUTS = "habit-coach/sign-outs";

export const keychain: Keychain = {
  read: async () => JSON.parse(localStorage.getItem(KEY) ?? "null"),
  async write(credentials) {
    if (credentials) localStorage.setItem(KEY, JSON.stringify(credentials));
    else localStorage.removeItem(KEY);
  },
  readSignOuts: async () => JSON.parse(localStorage.getItem(SIGN_OUTS) ?? "[]"),
  async writeSignOuts(keys) {
    if (keys.length > 0) localStorage.setItem(SIGN_OUTS, JSON.stringify(keys));
    else localStorage.removeItem(SIGN_OUTS);
  },
  watch(listener) {
    window.addEventListener("storage", ({ key }) => {
      if (key === KEY || key === null) listener();
    });
  },
};
