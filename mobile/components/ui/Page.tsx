import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { gap, palette } from "@/constants/theme";

import { FormScroll, KeyboardRoom } from "./KeyboardRoom";

export interface PageProps {
  header?: ReactNode;
  /** Stays above the keyboard and the home bar. */
  footer?: ReactNode;
  /** Set to false when the content is its own list; it then gets no padding. */
  scroll?: boolean;
  /** On a tab, where the tab bar already clears the home bar. */
  tab?: boolean;
  children: ReactNode;
}

/** The frame of every screen: safe areas, keyboard, scrolling. */
export function Page({ header, footer, scroll = true, tab, children }: PageProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      // Never conditional: in a browser the role picks the tag, and a new tag remounts the screen.
      role="main"
      style={[styles.page, { paddingTop: insets.top, paddingBottom: tab ? 0 : insets.bottom }]}
    >
      <KeyboardRoom>
        {header && <View style={styles.header}>{header}</View>}
        {scroll ? (
          <FormScroll
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={pageContent}
          >
            {children}
          </FormScroll>
        ) : (
          <View style={styles.page}>{children}</View>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardRoom>
    </View>
  );
}

const pageContent = { flexGrow: 1, gap: gap.md, padding: gap.md, paddingTop: gap.sm } as const;

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.ground },
  header: { paddingHorizontal: gap.md, paddingTop: gap.md, paddingBottom: gap.sm, gap: gap.md },
  footer: { padding: gap.md, paddingTop: gap.sm, gap: gap.sm },
});
