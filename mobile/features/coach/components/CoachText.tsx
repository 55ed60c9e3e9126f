import type { Reflection } from "@habit-coach/core/schemas/records";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Flex";
import { Words } from "@/components/ui/Words";
import { PassageQuote } from "@/features/passage/components/PassageQuote";
import { PassageSheet } from "@/features/passage/components/PassageSheet";
import { openEntry } from "@/features/reflection/navigation";
import { shortDate } from "@/lib/text/dates";
import { getToday } from "@/lib/time/today";

import { paragraphsOf, splitAtDates } from "../paragraphs";

interface CoachTextProps {
  text: string;
  cited?: readonly Reflection[];
  passageId?: number | null;
}

/** What the coach wrote: prose with its cited dates as links, and a passage as a card. */
export function CoachText({ text, cited = [], passageId }: CoachTextProps): ReactElement {
  const [passageOpen, setPassageOpen] = useState(false);
  const today = getToday();

  function linked(piece: string, index: number): ReactElement | string {
    const entry = cited.find(({ date }) =>
      [date, today].some((on) => shortDate(date, on) === piece),
    );
    if (!entry) return piece;
    return (
      <Words
        key={index}
        role="link"
        kind="reading"
        tone="insight"
        style={styles.link}
        onPress={() => openEntry(entry.date)}
      >
        {piece}
      </Words>
    );
  }

  return (
    <Column style={styles.paragraphs}>
      {paragraphsOf(text).map((paragraph, index) =>
        "prose" in paragraph ? (
          <Words key={index} kind="reading" selectable>
            {splitAtDates(paragraph.prose).map(linked)}
          </Words>
        ) : (
          <Card
            key={index}
            tone="insight"
            onPress={passageId == null ? undefined : () => setPassageOpen(true)}
          >
            <PassageQuote passage={paragraph.passage} compact />
          </Card>
        ),
      )}
      {passageOpen && passageId != null && (
        <PassageSheet passageId={passageId} onClose={() => setPassageOpen(false)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  paragraphs: { gap: 12 },
  link: { textDecorationLine: "underline" },
});
