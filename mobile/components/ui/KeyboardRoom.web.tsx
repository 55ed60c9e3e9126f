// A browser makes room for its own keyboard.
export { Fragment as KeyboardRoom } from "react";
export { ScrollView as FormScroll } from "react-native";
