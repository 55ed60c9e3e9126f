import type { ReactElement } from "react";
import { FlatList, StyleSheet } from "react-native";

import { Words } from "@/components/ui/Words";
import { gap } from "@/constants/theme";
import { monthLabel } from "@/lib/text/dates";
import { useToday } from "@/lib/time/today";

import { type Item, keyOf } from "../items";
import { WrittenRow } from "./WrittenRow";

interface JournalListProps {
  items: readonly Item[];
  header: ReactElement;
  /** Folded search terms with spaces between, to mark in each row. */
  terms?: string;
}

export function JournalList({ items, header, terms }: JournalListProps): ReactElement {
  const today = useToday();
  return (
    <FlatList
      // A new search starts from the top, with one screenful of rows.
      key={terms}
      tabIndex={0}
      data={items}
      keyExtractor={keyOf}
      initialNumToRender={6}
      maxToRenderPerBatch={4}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      renderItem={({ item }) =>
        typeof item === "string" ? (
          <Words level={2} kind="subheading" style={styles.month}>
            {monthLabel(item)}
          </Words>
        ) : (
          <WrittenRow written={item} today={today} terms={terms} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: gap.md, paddingTop: gap.sm },
  month: { paddingTop: gap.md },
});
