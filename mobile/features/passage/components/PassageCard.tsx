import type { Day } from "@habit-coach/core/day";
import type { Passage } from "@habit-coach/core/passages";
import { router } from "expo-router";
import Check from "lucide-react-native/icons/check";
import PenLine from "lucide-react-native/icons/pen-line";
import type { ReactElement } from "react";

import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Flex";
import { Words } from "@/components/ui/Words";
import { palette } from "@/constants/theme";
import { useRecord } from "@/lib/store/records";
import { t } from "@/locales";

import { PassageQuote } from "./PassageQuote";

/** Today's passage, on Today. */
export function PassageCard({ passage, date }: { passage: Passage; date: Day }): ReactElement {
  const written = useRecord("PassageNote", date) !== undefined;
  const Icon = written ? Check : PenLine;
  return (
    <Card tone="insight" eyebrow={t("passage.title")} onPress={() => router.push("/passage")}>
      <PassageQuote passage={passage} compact lines={4} />
      <Row>
        <Icon size={16} color={palette.text} />
        <Words kind="label">{t(written ? "passage.readNote" : "passage.journal")}</Words>
      </Row>
    </Card>
  );
}
