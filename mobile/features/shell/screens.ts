// Every screen but Today is its own chunk.
import type { ComponentType } from "react";

import { Centred } from "@/components/states/Centred";
import { type Deferred, deferred } from "@/components/states/deferred";

function screen(load: () => Promise<ComponentType>): Deferred<object> {
  return deferred(load, Centred);
}

export const Habits = screen(async () => (await import("../habits/HabitsScreen")).HabitsScreen);
export const HabitEditor = screen(
  async () => (await import("../habits/HabitEditorScreen")).HabitEditorScreen,
);
export const HabitDetail = screen(
  async () => (await import("../habits/HabitDetailScreen")).HabitDetailScreen,
);
export const SignIn = screen(async () => (await import("../sign-in/SignInScreen")).SignInScreen);
export const Subscription = screen(
  async () => (await import("../paywall/PaywallScreen")).PaywallScreen,
);
export const Insights = screen(
  async () => (await import("../insights/InsightsScreen")).InsightsScreen,
);
export const Settings = screen(
  async () => (await import("../settings/SettingsScreen")).SettingsScreen,
);
export const Onboarding = screen(
  async () => (await import("../onboarding/OnboardingScreen")).OnboardingScreen,
);
export const Brief = screen(async () => (await import("../brief/BriefScreen")).BriefScreen);
export const Passage = screen(async () => (await import("../passage/PassageScreen")).PassageScreen);
export const Coach = screen(async () => (await import("../coach/CoachScreen")).CoachScreen);
export const CoachKnows = screen(async () => (await import("../coach/KnowsScreen")).KnowsScreen);
export { Paywall } from "../paywall/Paywall";
export const Reflect = screen(
  async () => (await import("../reflection/ReflectScreen")).ReflectScreen,
);
export const Help = screen(async () => (await import("../help/HelpScreen")).HelpScreen);
export const Journal = screen(async () => (await import("../journal/JournalScreen")).JournalScreen);
export const Entry = screen(async () => (await import("../journal/EntryScreen")).EntryScreen);
export const Focus = screen(async () => (await import("../focus/FocusScreen")).FocusScreen);
export const FocusSchedule = screen(
  async () => (await import("../focus/ScheduleScreen")).ScheduleScreen,
);
