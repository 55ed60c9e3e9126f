import type { ReactElement } from "react";

import { shortWeekdayName, WEEK_FROM_MONDAY, weekdayName } from "@/lib/text/dates";

import { Chip } from "./Chip";
import { FieldError } from "./FieldError";
import { Column, Row } from "./Flex";
import { Words } from "./Words";

interface WeekdayPickerProps {
  label: string;
  value: readonly number[];
  error?: string;
  onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({ label, value, error, onChange }: WeekdayPickerProps): ReactElement {
  function toggle(weekday: number): void {
    onChange(
      value.includes(weekday) ? value.filter((day) => day !== weekday) : [...value, weekday].sort(),
    );
  }
  return (
    <Column>
      <Words kind="label" tone="soft">
        {label}
      </Words>
      <Row wrap gap="xs" role="group" aria-label={label}>
        {WEEK_FROM_MONDAY.map((weekday) => (
          <Chip
            key={weekday}
            role="checkbox"
            label={shortWeekdayName(weekday)}
            aria-label={weekdayName(weekday)}
            selected={value.includes(weekday)}
            onPress={() => toggle(weekday)}
            style={{ flexGrow: 1, paddingHorizontal: 0 }}
          />
        ))}
      </Row>
      <FieldError message={error} />
    </Column>
  );
}
