import { type Month, monthOf } from "@habit-coach/core/reflections/months";
import { searchTerms } from "@habit-coach/core/reflections/search";
import BookOpen from "lucide-react-native/icons/book-open";
import SearchX from "lucide-react-native/icons/search-x";
import X from "lucide-react-native/icons/x";
import { type ReactElement, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { StateCard } from "@/components/states/StateCard";
import { Button } from "@/components/ui/Button";
import { Field } from "@/components/ui/Field";
import { Column } from "@/components/ui/Flex";
import { Pane } from "@/components/ui/Pane";
import { RoundButton } from "@/components/ui/RoundButton";
import { Screen } from "@/components/ui/Screen";
import { Words } from "@/components/ui/Words";
import { gap } from "@/constants/theme";
import { writeNight } from "@/features/reflection/navigation";
import { useRecords } from "@/lib/store/records";
import { useToday } from "@/lib/time/today";
import { t } from "@/locales";

import { DraftRows } from "./components/DraftRows";
import { JournalList, SCREENFUL } from "./components/JournalList";
import { MonthCalendar } from "./components/MonthCalendar";
import { usePaused } from "./hooks/usePaused";
import { matching, newestFirst, prepareSearch, underMonths, type Written } from "./items";

function ByMonth({ all, hidden }: { all: Written[]; hidden: boolean }): ReactElement {
  const today = useToday();
  const [chosen, setChosen] = useState<Month | null>(null);
  const list = useMemo(() => {
    const month = chosen ?? monthOf(today);
    // Until a month is chosen nothing is left out: after travel, an entry can be dated tomorrow.
    const listed = chosen ? all.filter(({ date }) => monthOf(date) <= chosen) : all;
    return (
      <JournalList
        items={underMonths(listed, month)}
        header={
          <Column gap="md">
            {all.length === 0 && (
              <StateCard
                icon={BookOpen}
                title={t("journal.empty.title")}
                body={t("journal.empty.body")}
              >
                <Button label={t("journal.empty.action")} onPress={() => writeNight(today)} />
              </StateCard>
            )}
            <DraftRows today={today} />
            <MonthCalendar
              month={month}
              today={today}
              oldest={all.at(-1)?.date}
              onMonth={setChosen}
            />
          </Column>
        }
      />
    );
  }, [all, chosen, today]);
  // It stays mounted, so that clearing a search returns to the same month.
  return <Pane hidden={hidden}>{list}</Pane>;
}

/** Rows out of view wait for a pause in the typing, or they would hold up the next key. */
function Results({ all, terms }: { all: Written[]; terms: string[] }): ReactElement {
  const found = matching(all, terms);
  const query = terms.join(" ");
  const paused = usePaused(query);
  return (
    <JournalList
      items={underMonths(paused ? found : found.slice(0, SCREENFUL))}
      terms={query}
      header={
        <View role="status" aria-live="polite">
          {found.length === 0 ? (
            <StateCard
              icon={SearchX}
              title={t("journal.nothingFound.title")}
              body={t("journal.nothingFound.body")}
            />
          ) : (
            <Words kind="small" tone="muted">
              {t("journal.found", { count: found.length })}
            </Words>
          )}
        </View>
      }
    />
  );
}

function Searchable({ all }: { all: Written[] }): ReactElement {
  const [query, setQuery] = useState("");
  const terms = searchTerms(query);
  return (
    <>
      {all.length > 0 && (
        <View style={styles.search}>
          <Field
            hideLabel
            label={t("journal.search")}
            placeholder={t("journal.search")}
            value={query}
            onChangeText={setQuery}
            onFocus={() => prepareSearch(all)}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            accessory={
              query !== "" && (
                <RoundButton
                  kind="bare"
                  icon={X}
                  label={t("journal.clear")}
                  onPress={() => setQuery("")}
                />
              )
            }
          />
        </View>
      )}
      <ByMonth all={all} hidden={terms.length > 0 && all.length > 0} />
      {terms.length > 0 && all.length > 0 && <Results all={all} terms={terms} />}
    </>
  );
}

export function JournalScreen(): ReactElement {
  const nights = useRecords("Reflection");
  const notes = useRecords("PassageNote");
  const all = useMemo(() => newestFirst(nights, notes), [nights, notes]);
  return (
    <Screen tab scroll={false} title={t("journal.title")}>
      <Searchable all={all} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: gap.md, paddingVertical: gap.sm },
});
