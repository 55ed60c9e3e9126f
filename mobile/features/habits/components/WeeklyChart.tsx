import { type Day, mondayOf, shiftDay } from "@habit-coach/core/day";
import { rateOver } from "@habit-coach/core/habits/stats";
import type { Track } from "@habit-coach/core/habits/track";
import { Fragment, type ReactElement } from "react";
import { View } from "react-native";
import Svg, { Rect, Text as SvgText } from "react-native-svg";

import { typeface } from "@/constants/fonts";
import { palette } from "@/constants/theme";
import { shortDate } from "@/lib/text/dates";
import { t } from "@/locales";

import { formatRate } from "../format";

const WEEKS = 7;
const PITCH = 46;
const BAR = { width: 28, tallest: 96, shortest: 3, base: 114 };
const [WIDTH, HEIGHT] = [WEEKS * PITCH, 132];
const LABEL = { fontSize: 11, textAnchor: "middle", fontFamily: typeface.medium } as const;

export function WeeklyChart({ track, today }: { track: Track; today: Day }): ReactElement {
  const weeks = Array.from({ length: WEEKS }, (_, index) => {
    const monday = shiftDay(mondayOf(today), 7 * (index + 1 - WEEKS));
    return {
      date: shortDate(monday, monday),
      rate: rateOver(track, 7, today, shiftDay(monday, 6)),
    };
  });
  const label = weeks
    .map(({ date, rate }) => t("habits.detail.chartWeek", { date, rate: formatRate(rate) }))
    .join("; ");

  return (
    <View accessible role="img" aria-label={label} style={{ aspectRatio: WIDTH / HEIGHT }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        {weeks.map(({ date, rate }, index) => {
          const centre = (index + 0.5) * PITCH;
          const height = Math.max(BAR.shortest, (rate ?? 0) * BAR.tallest);
          return (
            <Fragment key={date}>
              <Rect
                x={centre - BAR.width / 2}
                y={BAR.base - height}
                width={BAR.width}
                height={height}
                rx={6}
                fill={rate ? palette.action : palette.track}
              />
              <SvgText {...LABEL} x={centre} y={BAR.base - height - 6} fill={palette.text}>
                {formatRate(rate)}
              </SvgText>
              <SvgText {...LABEL} x={centre} y={HEIGHT - 2} fill={palette.muted}>
                {date}
              </SvgText>
            </Fragment>
          );
        })}
      </Svg>
    </View>
  );
}
