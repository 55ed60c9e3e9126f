// Each layout is compiled to a string and run in the widget extension, where it sees only its
// arguments and @expo/ui. The system's placeholder passes no props at all.
import { HStack, Image, Spacer, Text, VStack } from "@expo/ui/swift-ui";
import {
  accessibilityLabel,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  widgetURL,
} from "@expo/ui/swift-ui/modifiers";
import type { WidgetEnvironment } from "expo-widgets";
import type { ReactElement } from "react";

import type { Face } from "./face";

export function StreakLayout(face: Face): ReactElement {
  "widget";
  const colours = face.colours;
  if (!colours)
    return <Image systemName="flame.fill" modifiers={[containerBackground("clear", "widget")]} />;
  return (
    <VStack
      spacing={2}
      modifiers={[containerBackground(colours.surface, "widget"), widgetURL(face.link)]}
    >
      <Image systemName="flame.fill" size={22} color={colours.action} />
      <Text modifiers={[font({ size: 44, weight: "heavy" }), foregroundStyle(colours.text)]}>
        {face.streak}
      </Text>
      <Text modifiers={[font({ size: 13 }), foregroundStyle(colours.soft)]}>{face.streakUnit}</Text>
      <Spacer />
      <Text modifiers={[font({ size: 13, weight: "bold" }), foregroundStyle(colours.action)]}>
        {face.prompt}
      </Text>
    </VStack>
  );
}

export function HabitsLayout(face: Face): ReactElement {
  "widget";
  const colours = face.colours;
  if (!colours)
    return <Image systemName="checklist" modifiers={[containerBackground("clear", "widget")]} />;
  return (
    <VStack
      alignment="leading"
      spacing={10}
      modifiers={[containerBackground(colours.surface, "widget")]}
    >
      <HStack>
        <Text modifiers={[font({ size: 15, weight: "bold" }), foregroundStyle(colours.text)]}>
          {face.heading}
        </Text>
        <Spacer />
        <Text modifiers={[font({ size: 13 }), foregroundStyle(colours.soft)]}>{face.note}</Text>
      </HStack>
      <HStack alignment="top" spacing={12}>
        {face.columns.map((lines, column) => (
          <VStack
            key={column}
            alignment="leading"
            spacing={8}
            modifiers={[frame({ maxWidth: 400, alignment: "leading" })]}
          >
            {lines.map((line, row) => (
              <HStack key={row} spacing={6}>
                <Image
                  systemName={line.met ? "checkmark.circle.fill" : "circle"}
                  size={17}
                  color={line.met ? colours.good : colours.soft}
                />
                <Text
                  modifiers={[
                    font({ size: 14 }),
                    foregroundStyle(colours.text),
                    lineLimit(1),
                    accessibilityLabel(line.spoken),
                  ]}
                >
                  {line.name}
                </Text>
              </HStack>
            ))}
          </VStack>
        ))}
      </HStack>
      <Spacer />
    </VStack>
  );
}

/** The lock screen tints its widgets itself, and is seen by anyone, so: no colours and no habits. */
export function ReflectLayout(face: Face, environment: WidgetEnvironment): ReactElement {
  "widget";
  const clear = containerBackground("clear", "widget");
  if (!face.link) return <Image systemName="flame.fill" modifiers={[clear]} />;
  const modifiers = [clear, widgetURL(face.link)];
  if (environment.widgetFamily === "accessoryInline")
    return <Text modifiers={modifiers}>{face.streakLine}</Text>;
  const wide = environment.widgetFamily === "accessoryRectangular";
  return (
    <VStack alignment={wide ? "leading" : "center"} modifiers={modifiers}>
      <HStack spacing={3}>
        <Image systemName="flame.fill" size={15} />
        <Text modifiers={[font({ size: 20, weight: "bold" }), accessibilityLabel(face.streakLine)]}>
          {face.streak}
        </Text>
      </HStack>
      {wide ? [<Text key="prompt">{face.prompt}</Text>] : []}
    </VStack>
  );
}
