import { Redirect } from "expo-router";
import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";

import { useProfile } from "@/lib/store/records";

import { TabBar } from "./TabBar";
import { TabScene } from "./TabScene";

export function TabsLayout(): ReactElement {
  const { onboarded } = useProfile();
  if (!onboarded) return <Redirect href="/onboarding" />;
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={(props) => <TabBar {...props} />}
    />
  );
}
