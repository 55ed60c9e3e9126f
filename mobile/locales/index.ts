import { createInstance } from "i18next";

import access from "./en/access.json";
import appPicker from "./en/appPicker.json";
import brief from "./en/brief.json";
import coach from "./en/coach.json";
import common from "./en/common.json";
import focus from "./en/focus.json";
import habits from "./en/habits.json";
import help from "./en/help.json";
import insights from "./en/insights.json";
import journal from "./en/journal.json";
import lock from "./en/lock.json";
import onboarding from "./en/onboarding.json";
import passage from "./en/passage.json";
import paywall from "./en/paywall.json";
import recap from "./en/recap.json";
import reflection from "./en/reflection.json";
import reminders from "./en/reminders.json";
import settings from "./en/settings.json";
import signIn from "./en/signIn.json";
import today from "./en/today.json";
import widgets from "./en/widgets.json";

const en = {
  access,
  appPicker,
  brief,
  coach,
  common,
  focus,
  habits,
  help,
  insights,
  journal,
  lock,
  onboarding,
  passage,
  paywall,
  recap,
  reflection,
  reminders,
  settings,
  signIn,
  today,
  widgets,
};

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const i18n = createInstance({
  lng: "en",
  resources: { en: { translation: en } },
  initAsync: false,
  // React escapes text. `skipOnVariables`, on by default, keeps users' text from being read as keys.
  interpolation: { escapeValue: false },
});
void i18n.init();

export const t = i18n.t;
