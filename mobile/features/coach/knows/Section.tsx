import { type OutcomeTally } from "@habit-coach/core/commitments";
import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";

import { Button } from "@/components/ui/Button";
import { Column, Row } from "@/components/ui/Flex";
import { RowGroup } from "@/components/ui/ListRows";
import { RoundButton } from "@/components/ui/RoundButton";
import { Words } from "@/components/ui/Words";
import { t } from "@/locales";

const FIRST_PAGE = 4;
const PAGE = 20;

interface SectionProps<T> {
  title: string;
  empty: string;
  tally?: OutcomeTally;
  add?: { label: string; onPress: () => void };
  items: readonly T[];
  row: (item: T) => ReactElement;
}

/** A titled list that shows its first few rows, and more on request. */
export function Section<T>({
  title,
  empty,
  tally,
  add,
  items,
  row,
}: SectionProps<T>): ReactElement {
  const [shown, setShown] = useState(FIRST_PAGE);
  return (
    <Column>
      <Row>
        <Column grow gap="none">
          <Words level={2} kind="subheading">
            {title}
          </Words>
          {tally && tally.unanswered < items.length && (
            <Words kind="small" tone="muted">
              {t("coach.knows.record", { ...tally })}
            </Words>
          )}
        </Column>
        {add && <RoundButton icon={Plus} {...add} />}
      </Row>
      {items.length === 0 ? (
        <Words kind="small" tone="muted">
          {empty}
        </Words>
      ) : (
        <RowGroup>{items.slice(0, shown).map(row)}</RowGroup>
      )}
      {shown < items.length && (
        <Button kind="link" label={t("coach.knows.more")} onPress={() => setShown(shown + PAGE)} />
      )}
    </Column>
  );
}
