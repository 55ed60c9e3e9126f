import { type Day, dayRange, mondayOf, shiftDay } from "@habit-coach/core/day";
import { completionBetween } from "@habit-coach/core/habits/stats";
import { termsOn } from "@habit-coach/core/habits/terms";
import { isScheduled, type Track } from "@habit-coach/core/habits/track";
import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Path, Text as SvgText } from "react-native-svg";

import { typeface } from "@/constants/fonts";
import { heatScale, palette } from "@/constants/theme";
import { WEEK_FROM_MONDAY, weekdayName } from "@/lib/text/dates";
import { t } from "@/locales";

const WEEKS = 20;
const CELL = 11;
const PITCH = CELL + 4;
const ROUNDING = 2;
const LABELS = 16;
const [WIDTH, HEIGHT] = [LABELS + WEEKS * PITCH, 7 * PITCH];

/** An index into the heat scale. Only a complete day gets its top colour. */
function heatOn(track: Track, day: Day): number {
  const top = heatScale.length - 1;
  const tally = track.logs.get(day);
  if (track.habit.kind === "dont") return isScheduled(track, day) && !tally?.slipped ? top : 0;
  const share = (tally?.count ?? 0) / termsOn(track.habit, day).targetCount;
  return share >= 1 ? top : Math.ceil(share * (top - 1));
}

export function HeatMap({ track, today }: { track: Track; today: Day }): ReactElement {
  const first = shiftDay(mondayOf(today), -7 * (WEEKS - 1));
  // One path a colour, not one element a day. Its round-joined stroke rounds the cells.
  const paths = heatScale.map(() => "");
  const side = CELL - 2 * ROUNDING;
  dayRange(first, today).forEach((day, index) => {
    const [x, y] = [LABELS + Math.floor(index / 7) * PITCH, (index % 7) * PITCH];
    paths[heatOn(track, day)] += `M${x + ROUNDING} ${y + 2 * ROUNDING}h${side}v${side}h-${side}z`;
  });

  return (
    <View
      accessible
      role="img"
      aria-label={t("habits.detail.heatMapLabel", {
        ...completionBetween(track, first, today, today),
      })}
      style={{ aspectRatio: WIDTH / HEIGHT }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        {WEEK_FROM_MONDAY.map((weekday, row) => (
          <SvgText
            key={weekday}
            y={row * PITCH + CELL}
            fontSize={10}
            fontFamily={typeface.medium}
            fill={palette.muted}
          >
            {weekdayName(weekday).charAt(0)}
          </SvgText>
        ))}
        {heatScale.map((colour, heat) => (
          <Path
            key={colour}
            d={paths[heat]}
            fill={colour}
            stroke={colour}
            strokeWidth={2 * ROUNDING}
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  );
}
