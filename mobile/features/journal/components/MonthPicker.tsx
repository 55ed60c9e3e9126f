import { type Month, shiftMonth } from "@habit-coach/core/reflections/months";
import { type ReactElement, useState } from "react";

import { Chip } from "@/components/ui/Chip";
import { Row } from "@/components/ui/Flex";
import { Sheet } from "@/components/ui/Sheet";
import { Stepper } from "@/components/ui/Stepper";
import { monthLabel } from "@/lib/text/dates";
import { t } from "@/locales";

interface MonthPickerProps {
  first: Month;
  last: Month;
  month: Month;
  onPick: (month: Month) => void;
  onClose: () => void;
}

const yearOf = (month: Month): number => Number(month.slice(0, 4));

export function MonthPicker({
  first,
  last,
  month,
  onPick,
  onClose,
}: MonthPickerProps): ReactElement {
  const [year, setYear] = useState(yearOf(month));
  return (
    <Sheet title={t("journal.pickMonth")} onClose={onClose}>
      <Row style={{ justifyContent: "center" }}>
        <Stepper
          label={t("journal.year")}
          value={year}
          min={yearOf(first)}
          max={yearOf(last)}
          onChange={setYear}
        />
      </Row>
      <Row wrap>
        {Array.from({ length: 12 }, (_, index) => shiftMonth(`${year}-01`, index)).map((option) => (
          <Chip
            key={option}
            label={monthLabel(option).slice(0, 3)}
            aria-label={monthLabel(option)}
            selected={option === month}
            disabled={option < first || option > last}
            onPress={() => {
              onPick(option);
              onClose();
            }}
            style={{ flexBasis: "22%", flexGrow: 1 }}
          />
        ))}
      </Row>
    </Sheet>
  );
}
