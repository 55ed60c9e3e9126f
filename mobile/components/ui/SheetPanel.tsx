import X from "lucide-react-native/icons/x";
import type { ReactElement, ReactNode } from "react";
import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { corner, gap, palette, size } from "@/constants/theme";
import { t } from "@/locales";

import { Row } from "./Flex";
import { RoundButton } from "./RoundButton";
import { Words } from "./Words";

export interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Stays in view below content that scrolls. */
  footer?: ReactNode;
}

/** What a sheet looks like. It fills its window. */
export function SheetPanel({ title, onClose, children, footer }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.scrim, { paddingTop: insets.top + gap.xl }]}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onClose}
        style={StyleSheet.absoluteFill}
      />
      <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
        <Row style={styles.header}>
          <Words level={2} kind="heading" style={styles.title}>
            {title}
          </Words>
          <RoundButton icon={X} label={t("common.close")} onPress={onClose} />
        </Row>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    justifyContent: "flex-end",
    alignItems: "center",
    backgroundColor: palette.scrim,
  },
  sheet: {
    flexShrink: 1,
    width: "100%",
    maxWidth: size.column,
    borderTopLeftRadius: corner.xl,
    borderTopRightRadius: corner.xl,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: palette.track,
    backgroundColor: palette.ground,
  },
  header: { padding: gap.md },
  footer: { padding: gap.md, paddingTop: gap.sm },
  title: { flex: 1 },
  content: { padding: gap.md, paddingTop: 0, gap: gap.md },
});
