import ArrowUpRight from "lucide-react-native/icons/arrow-up-right";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Touch } from "@/components/ui/Touch";
import { Words } from "@/components/ui/Words";
import { gap, palette } from "@/constants/theme";

import type { Send } from "../send";

/** Messages that one tap sends. */
export function Suggestions({
  messages,
  send,
}: {
  messages: Parameters<Send>[];
  send: Send;
}): ReactElement {
  return (
    <View>
      {messages.map(([text, playbook], index) => (
        <Touch
          key={text}
          onPress={() => send(text, playbook)}
          style={[styles.row, index > 0 && styles.divided]}
        >
          <Words style={styles.text}>{text}</Words>
          <ArrowUpRight size={18} color={palette.insightText} />
        </Touch>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: gap.md, paddingVertical: 12 },
  divided: { borderTopWidth: 1, borderTopColor: palette.line },
  text: { flex: 1, minWidth: 0 },
});
