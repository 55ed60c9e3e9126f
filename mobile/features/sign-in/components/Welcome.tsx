import Flame from "lucide-react-native/icons/flame";
import ListChecks from "lucide-react-native/icons/list-checks";
import Moon from "lucide-react-native/icons/moon";
import Sparkles from "lucide-react-native/icons/sparkles";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Column, Row } from "@/components/ui/Flex";
import { Hero } from "@/components/ui/Hero";
import { Words } from "@/components/ui/Words";
import { actionGlow, corner, gap, palette, size } from "@/constants/theme";
import { t } from "@/locales";

const PITCH = [
  { key: "habits", Icon: ListChecks, colour: palette.good },
  { key: "reflection", Icon: Moon, colour: palette.action },
  { key: "coach", Icon: Sparkles, colour: palette.insightText },
] as const;

export function Welcome(): ReactElement {
  return (
    <Hero style={styles.hero}>
      <Row gap="md">
        <View style={styles.mark}>
          <Flame size={26} color={palette.onAction} />
        </View>
        <Words level={1} kind="heading">
          {t("common.appName")}
        </Words>
      </Row>
      <Column gap="lg">
        <Words kind="title" maxFontSizeMultiplier={1.4}>
          {t("signIn.headline")}
        </Words>
        <Column>
          {PITCH.map(({ key, Icon, colour }) => (
            <Row key={key}>
              <Icon size={size.icon} color={colour} />
              <Words tone="soft" style={styles.line}>
                {t(`signIn.pitch.${key}`)}
              </Words>
            </Row>
          ))}
        </Column>
      </Column>
    </Hero>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    justifyContent: "space-between",
    gap: gap.lg,
    marginTop: gap.sm,
    padding: gap.lg,
  },
  mark: {
    padding: 11,
    borderRadius: corner.md,
    backgroundColor: palette.action,
    boxShadow: actionGlow,
  },
  line: { flex: 1 },
});
