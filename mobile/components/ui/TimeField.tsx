import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { localTimeOf } from "@habit-coach/core/day";
import type { ReactElement } from "react";
import { Platform } from "react-native";

import { palette } from "@/constants/theme";

import { Chip } from "./Chip";

export interface TimeFieldProps {
  label: string;
  /** "HH:mm" */
  value: string;
  onChange: (value: string) => void;
}

/** The platform's own time picker. */
export function TimeField({ label, value, onChange }: TimeFieldProps): ReactElement {
  const picker = {
    mode: "time",
    // Any date would do; no zone changes its clocks on this one.
    value: new Date(`2001-01-15T${value}`),
    onValueChange: (_event: unknown, picked: Date) => onChange(localTimeOf(picked).slice(11)),
  } as const;

  if (Platform.OS === "android") {
    return (
      <Chip
        label={value}
        aria-label={`${label}: ${value}`}
        onPress={() => DateTimePickerAndroid.open(picker)}
      />
    );
  }
  return (
    <DateTimePicker
      {...picker}
      accessibilityLabel={label}
      themeVariant="dark"
      accentColor={palette.action}
    />
  );
}
