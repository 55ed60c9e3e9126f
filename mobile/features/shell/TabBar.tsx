import type { BottomTabBarProps } from "expo-router/js-tabs";
import BookOpen from "lucide-react-native/icons/book-open";
import ChartColumn from "lucide-react-native/icons/chart-column";
import ListChecks from "lucide-react-native/icons/list-checks";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Sun from "lucide-react-native/icons/sun";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { OfflineBanner } from "@/components/states/OfflineBanner";
import { Touch } from "@/components/ui/Touch";
import { Words } from "@/components/ui/Words";
import { corner, gap, palette, size } from "@/constants/theme";
import { t } from "@/locales";

const TABS = [
  { name: "index", Icon: Sun },
  { name: "habits", Icon: ListChecks },
  { name: "coach", Icon: MessageCircle },
  { name: "journal", Icon: BookOpen },
  { name: "insights", Icon: ChartColumn },
] as const;

type TabProps = (typeof TABS)[number] & Pick<BottomTabBarProps, "navigation"> & { active: boolean };

// The bar is drawn again for every navigation, which changes two tabs at most.
const Tab = memo(function Tab({ name, Icon, active, navigation }: TabProps) {
  return (
    <Touch
      role="tab"
      aria-selected={active}
      onPress={() => navigation.navigate(name)}
      style={styles.tab}
    >
      <View style={[styles.dot, active && styles.activeDot]} />
      <Icon size={size.icon} color={active ? palette.action : palette.muted} />
      <Words kind="caption" tone={active ? "action" : "muted"} maxFontSizeMultiplier={1.2}>
        {t(`common.tabs.${name}`)}
      </Words>
    </Touch>
  );
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const current = state.routes[state.index]?.name;
  return (
    <View role="navigation">
      <OfflineBanner />
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {TABS.map((tab) => (
          <Tab key={tab.name} {...tab} active={tab.name === current} navigation={navigation} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    borderTopWidth: 1,
    borderTopColor: palette.line,
    backgroundColor: palette.ground,
  },
  tab: { flex: 1, height: size.tabBar, alignItems: "center", gap: gap.xs, paddingBottom: gap.xs },
  dot: { width: 6, height: 6, borderRadius: corner.pill },
  activeDot: { backgroundColor: palette.action },
});
