import { type ReactElement, useEffect, useRef } from "react";
import { FlatList, StyleSheet } from "react-native";

import { Words } from "@/components/ui/Words";
import { gap } from "@/constants/theme";
import { monthLabel } from "@/lib/text/dates";
import { useToday } from "@/lib/time/today";

import { type Item, keyOf } from "../items";
import { WrittenRow } from "./WrittenRow";

export const SCREENFUL = 6;

interface JournalListProps {
  items: readonly Item[];
  header: ReactElement;
  /** Folded search terms with spaces between, to mark in each row. */
  terms?: string;
}

export function JournalList({ items, header, terms }: JournalListProps): ReactElement {
  const today = useToday();
  const list = useRef<FlatList<Item>>(null);
  useEffect(() => {
    if (terms) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [terms]);

  return (
    <FlatList
      ref={list}
      tabIndex={0}
      data={items}
      // Each key of a search fills the same rows again, which costs less than making new ones.
      keyExtractor={terms ? (_, index) => String(index) : keyOf}
      initialNumToRender={SCREENFUL + 1}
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
