import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { corner, gap, palette } from "@/constants/theme";
import { t } from "@/locales";

export function Skeleton({ cards = 1 }: { cards?: number }): ReactElement {
  return (
    <View accessible role="progressbar" aria-label={t("common.loading")} style={styles.list}>
      {Array.from({ length: cards }, (_, index) => (
        <Card key={index}>
          <View style={[styles.line, { width: "40%" }]} />
          <View style={styles.line} />
          <View style={[styles.line, { width: "70%" }]} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: gap.md },
  line: { height: 14, borderRadius: corner.pill, backgroundColor: palette.line },
});
