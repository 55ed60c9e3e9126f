import type { TextStyle } from "react-native";

import { typeface } from "./fonts";

// Syne's default numerals make "0d" read as "od".
const display: TextStyle = { fontFamily: typeface.display, fontVariant: ["lining-nums"] };

export const textStyles = {
  giant: { ...display, fontSize: 44, lineHeight: 52 },
  title: { ...display, fontSize: 30, lineHeight: 36 },
  question: { ...display, fontSize: 28, lineHeight: 34 },
  heading: { ...display, fontSize: 22, lineHeight: 28 },
  subheading: { ...display, fontSize: 18, lineHeight: 24 },
  /** For passages and long replies. */
  reading: { fontFamily: typeface.regular, fontSize: 17, lineHeight: 26 },
  body: { fontFamily: typeface.regular, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: typeface.bold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: typeface.medium, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: typeface.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: typeface.regular, fontSize: 13, lineHeight: 18 },
  eyebrow: {
    fontFamily: typeface.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: "uppercase",
  },
} as const satisfies Record<string, TextStyle>;
