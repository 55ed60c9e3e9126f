import { Redirect, useIsFocused } from "expo-router";
import { Tabs } from "expo-router/js-tabs";
import type { PropsWithChildren, ReactElement } from "react";
import { Platform } from "react-native";

import { Pane } from "@/components/ui/Pane";
import { useProfile } from "@/lib/store/records";

import { TabBar } from "./TabBar";

/** A phone detaches covered tabs. A browser only stacks them, so it would paint and tab into them. */
function TabScene({ children }: PropsWithChildren): ReactElement {
  const covered = !useIsFocused() && Platform.OS === "web";
  return <Pane hidden={covered}>{children}</Pane>;
}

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
