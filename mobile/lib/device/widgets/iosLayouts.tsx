// Each layout is compiled to a string and run in the widget extension, where it sees only its
// arguments and @expo/ui. The system's placeholder passes no props at all.
// iOS 16 has neither content margins nor container backgrounds, so there a layout draws its own.
import { HStack, Image, Spacer, Text, VStack } from "@expo/ui/swift-ui";
import {
  accessibilityLabel,
  background,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  padding,
  widgetURL,
} from "@expo/ui/swift-ui/modifiers";
import type { WidgetEnvironment } from "expo-widgets";
import type { ReactElement } from "react";

import type { Face } from "./face";

export function StreakLayout(face: Face, environment: WidgetEnvironment): ReactElement {
  "widget";
  const colours = face.colours;
  if (!colours)
    return <Image systemName="flame.fill" modifiers={[containerBackground("clear", "widget")]} />;
  const ground = environment.widgetContentMargins
    ? [containerBackground(colours.surface, "widget")]
    : [
        padding({ all: 16 }),
        frame({ maxWidth: 1000, maxHeight: 1000 }),
        background(colours.surface),
      ];
  return (
    <VStack spacing={2} modifiers={[...ground, widgetURL(face.link)]}>
      <Image systemName="flame.fill" size={20} color={colours.action} />
      <Text modifiers={[font({ size: 38, weight: "heavy" }), foregroundStyle(colours.text)]}>
        {face.streak}
      </Text>
      <Text modifiers={[font({ size: 13 }), foregroundStyle(colours.soft)]}>{face.streakUnit}</Text>
      <Spacer minLength={0} />
      <Text modifiers={[font({ size: 13, weight: "bold" }), foregroundStyle(colours.action)]}>
        {face.prompt}
      </Text>
    </VStack>
  );
}

export function HabitsLayout(face: Face, environment: WidgetEnvironment): ReactElement {
  "widget";
  const colours = face.colours;
  if (!colours)
    return <Image systemName="checklist" modifiers={[containerBackground("clear", "widget")]} />;
  const ground = environment.widgetContentMargins
    ? [containerBackground(colours.surface, "widget")]
    : [
        padding({ all: 16 }),
        frame({ maxWidth: 1000, maxHeight: 1000 }),
        background(colours.surface),
      ];
  return (
    <VStack alignment="leading" spacing={10} modifiers={ground}>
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
  const flame = <Image systemName="flame.fill" size={15} />;
  const count = (
    <Text modifiers={[font({ size: 18, weight: "bold" }), accessibilityLabel(face.streakLine)]}>
      {face.streak}
    </Text>
  );
  if (environment.widgetFamily === "accessoryCircular") {
    return (
      <VStack spacing={0} modifiers={modifiers}>
        {flame}
        {count}
      </VStack>
    );
  }
  return (
    <VStack alignment="leading" modifiers={modifiers}>
      <HStack spacing={3}>
        {flame}
        {count}
      </HStack>
      <Text>{face.prompt}</Text>
    </VStack>
  );
}
