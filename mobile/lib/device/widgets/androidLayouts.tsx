"use no memo";
// The library calls these as plain functions: no hooks, and no React Compiler.
import type { ReactElement } from "react";
import { FlexWidget, TextWidget } from "react-native-android-widget";

import { corner, gap, palette } from "@/constants/theme";

import { type Face, type HabitLine, ROWS } from "./face";

// Both fit the smallest size that a launcher may give them, 110 dp high.
const card = {
  width: "match_parent",
  height: "match_parent",
  borderRadius: corner.lg,
  backgroundColor: palette.surface,
} as const;

function streakLayout(face: Face): ReactElement {
  return (
    <FlexWidget
      style={{ ...card, padding: gap.xs, alignItems: "center", justifyContent: "center" }}
      clickAction="OPEN_URI"
      clickActionData={{ uri: face.link }}
      accessibilityLabel={`${face.streakLine}. ${face.prompt}`}
    >
      <TextWidget
        text={face.streak}
        style={{ fontSize: 36, fontWeight: "800", color: palette.text }}
      />
      <TextWidget text={face.streakUnit} style={{ fontSize: 13, color: palette.soft }} />
      <TextWidget
        text={face.prompt}
        maxLines={1}
        truncate="END"
        style={{ fontSize: 12, fontWeight: "bold", color: palette.action, marginTop: gap.xs }}
      />
    </FlexWidget>
  );
}

/** Takes an equal share of the height, also when there is no habit for it. */
function habitLine(line: HabitLine | undefined, row: number): ReactElement {
  const share = { height: 0, flex: 1 };
  if (!line) return <FlexWidget key={row} style={share} />;
  const { name, met } = line;
  return (
    <FlexWidget key={row} style={{ ...share, flexDirection: "row", alignItems: "center" }}>
      <TextWidget
        text={met ? "✓" : "○"}
        style={{ width: 22, fontSize: 14, color: met ? palette.good : palette.soft }}
      />
      <TextWidget
        text={name}
        maxLines={1}
        truncate="END"
        style={{ fontSize: 14, color: palette.text }}
      />
    </FlexWidget>
  );
}

function habitsLayout(face: Face): ReactElement {
  const spoken = [face.heading, ...face.columns.flat().map((line) => line.spoken), face.note];
  return (
    <FlexWidget
      style={{ ...card, paddingHorizontal: gap.md, paddingVertical: 12 }}
      clickAction="OPEN_APP"
      accessibilityLabel={spoken.filter(Boolean).join(". ")}
    >
      <FlexWidget
        style={{ width: "match_parent", flexDirection: "row", justifyContent: "space-between" }}
      >
        <TextWidget
          text={face.heading}
          style={{ fontSize: 15, fontWeight: "bold", color: palette.text }}
        />
        <TextWidget text={face.note} style={{ fontSize: 13, color: palette.soft }} />
      </FlexWidget>
      <FlexWidget style={{ width: "match_parent", height: 0, flex: 1, flexDirection: "row" }}>
        {face.columns.map((lines, column) => (
          <FlexWidget
            key={column}
            style={{ width: 0, flex: 1, height: "match_parent", paddingRight: gap.sm }}
          >
            {Array.from({ length: ROWS }, (_, row) => habitLine(lines[row], row))}
          </FlexWidget>
        ))}
      </FlexWidget>
    </FlexWidget>
  );
}

/** By the names declared in plugins/widgets.js. */
export const ANDROID_LAYOUTS: Record<string, (face: Face) => ReactElement> = {
  Streak: streakLayout,
  Habits: habitsLayout,
};
