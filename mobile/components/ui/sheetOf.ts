import { StyleSheet, type TextStyle } from "react-native";

/** A style for each value. A browser works out an inline style again on every render. */
export function sheetOf<Name extends string, Value, Style extends TextStyle>(
  values: Record<Name, Value>,
  styleOf: (value: Value) => Style,
): Record<Name, Style> {
  const styles = Object.entries<Value>(values).map(([name, value]) => [name, styleOf(value)]);
  return StyleSheet.create(Object.fromEntries(styles));
}
