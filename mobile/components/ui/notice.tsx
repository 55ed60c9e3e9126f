import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { create } from "zustand";

import { corner, gap, palette } from "@/constants/theme";
import { t } from "@/locales";

import { Words } from "./Words";

const SHOWN_MS = 5000;

const useNotice = create<{ notice?: { text: string } }>(() => ({}));

/** A passing message at the top of the screen. */
export function showNotice(text: string): void {
  useNotice.setState({ notice: { text } });
  AccessibilityInfo.announceForAccessibility(text);
}

/** For a one-tap write that has no field to show its error beside. */
export function noticeFailure(write: Promise<unknown>): void {
  write.catch(() => showNotice(t("common.saveFailed")));
}

export function NoticeHost(): ReactElement | null {
  const { notice } = useNotice();
  const insets = useSafeAreaInsets();
  useEffect(() => {
    if (!notice) return;
    const timer = setTimeout(() => useNotice.setState({ notice: undefined }), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [notice]);

  if (!notice) return null;
  return (
    <View role="alert" style={[styles.notice, { top: insets.top + gap.sm }]}>
      <Words kind="label">{notice.text}</Words>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    position: "absolute",
    left: gap.md,
    right: gap.md,
    padding: gap.md,
    borderRadius: corner.md,
    backgroundColor: palette.track,
    pointerEvents: "none",
  },
});
