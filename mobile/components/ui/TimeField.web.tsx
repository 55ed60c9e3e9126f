import { type ReactElement, useState } from "react";

import { typeface } from "@/constants/fonts";
import { corner, gap, palette, size } from "@/constants/theme";

import type { TimeFieldProps } from "./TimeField";

export function TimeField({ label, value, onChange }: TimeFieldProps): ReactElement {
  // A half-typed time is "", which must not be saved, nor snap back while it is being typed.
  const [typed, setTyped] = useState<string | null>(null);
  return (
    <input
      type="time"
      aria-label={label}
      value={typed ?? value}
      onChange={({ target }) => {
        setTyped(target.value);
        if (target.value) onChange(target.value);
      }}
      onBlur={() => setTyped(null)}
      style={style}
    />
  );
}

const style = {
  colorScheme: "dark",
  minHeight: size.target,
  boxSizing: "border-box",
  padding: `0 ${gap.sm}px`,
  font: `16px ${typeface.bold}`,
  color: palette.text,
  background: palette.ground,
  border: `1px solid ${palette.track}`,
  borderRadius: corner.sm,
} as const;
