import type { Reflection } from "@habit-coach/core/schemas/records";
import BookOpen from "lucide-react-native/icons/book-open";
import { type ReactElement, useState } from "react";

import { Chip } from "@/components/ui/Chip";
import { Row } from "@/components/ui/Flex";
import { openEntry } from "@/features/reflection/navigation";
import { shortDate } from "@/lib/text/dates";
import { getToday } from "@/lib/time/today";
import { t } from "@/locales";

const IN_ONE_ROW = 3;

/** The evidence for something that the coach wrote. */
export function CitedEntries({ entries }: { entries: readonly Reflection[] }): ReactElement | null {
  const [all, setAll] = useState(false);
  if (entries.length === 0) return null;
  const shown = all || entries.length <= IN_ONE_ROW ? entries : entries.slice(0, IN_ONE_ROW - 1);
  return (
    <Row wrap style={{ flexShrink: 1 }} role="group" aria-label={t("coach.cited.title")}>
      {shown.map(({ date }) => {
        const label = shortDate(date, getToday());
        return (
          <Chip
            key={date}
            icon={BookOpen}
            label={label}
            aria-label={t("coach.cited.open", { date: label })}
            onPress={() => openEntry(date)}
          />
        );
      })}
      {shown.length < entries.length && (
        <Chip
          label={t("coach.cited.more", { count: entries.length - shown.length })}
          onPress={() => setAll(true)}
        />
      )}
    </Row>
  );
}
