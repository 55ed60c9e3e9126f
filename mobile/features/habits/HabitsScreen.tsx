import type { Habit } from "@habit-coach/core/schemas/records";
import { FlashList } from "@shopify/flash-list";
import { router } from "expo-router";
import ListChecks from "lucide-react-native/icons/list-checks";
import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { StateCard } from "@/components/states/StateCard";
import { useDrawn } from "@/components/ui/BelowFold";
import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { Row } from "@/components/ui/Flex";
import { RoundButton } from "@/components/ui/RoundButton";
import { Screen } from "@/components/ui/Screen";
import { Words } from "@/components/ui/Words";
import { gap } from "@/constants/theme";
import { useRecords, useTracks } from "@/lib/store/records";
import { useToday } from "@/lib/time/today";
import { t } from "@/locales";

import { HabitCard } from "./components/HabitCard";
import { HabitMenu } from "./components/HabitMenu";
import { groupByCollection } from "./groups";

// By default the list lays itself out again for every two cards.
const ONE_SCREENFUL = { initialDrawBatchSize: 10 };

export function HabitsScreen(): ReactElement {
  const today = useToday();
  const [kind, setKind] = useState<Habit["kind"]>("do");
  const [menuFor, setMenuFor] = useState<Habit>();
  const tracks = useTracks().filter(({ habit }) => habit.kind === kind);
  const items = groupByCollection(tracks, useRecords("Collection"));
  const drawn = useDrawn();
  const add = (): void => router.push({ pathname: "/habit/edit", params: { kind } });

  return (
    <Screen
      tab
      scroll={false}
      title={t("habits.title")}
      actions={<RoundButton kind="main" icon={Plus} label={t("habits.add")} onPress={add} />}
    >
      <Row role="tablist" style={styles.kinds}>
        {(["do", "dont"] as const).map((option) => (
          <Chip
            key={option}
            role="tab"
            label={t(`habits.kind.${option}`)}
            selected={kind === option}
            onPress={() => setKind(option)}
          />
        ))}
      </Row>
      <FlashList
        key={kind}
        data={items}
        overrideProps={ONE_SCREENFUL}
        drawDistance={drawn ? 250 : 0}
        keyExtractor={(item) => item.key}
        getItemType={(item) => ("track" in item ? "habit" : "heading")}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        renderItem={({ item }) =>
          "track" in item ? (
            <HabitCard track={item.track} today={today} onMenu={setMenuFor} />
          ) : (
            <Words level={2} kind="subheading" style={styles.heading}>
              {item.heading}
            </Words>
          )
        }
        ListEmptyComponent={
          <StateCard
            icon={ListChecks}
            title={t(`habits.empty.${kind}.title`)}
            body={t(`habits.empty.${kind}.body`)}
          >
            <Button label={t("habits.editor.new")} onPress={add} />
          </StateCard>
        }
      />
      {menuFor && <HabitMenu habit={menuFor} onClose={() => setMenuFor(undefined)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  kinds: { paddingHorizontal: gap.md, paddingVertical: gap.sm },
  list: { paddingHorizontal: gap.md, paddingVertical: gap.sm },
  heading: { paddingVertical: gap.sm },
});
