import Slider from "@react-native-community/slider";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { useState } from "react";

import { tick } from "@/lib/device/haptics";

import { ScorePicker } from "./ScorePicker";

jest.mock("@/lib/device/haptics", () => ({ tick: jest.fn() }));

function Picker() {
  const [score, setScore] = useState<number | null>(null);
  return <ScorePicker value={score} onChange={setScore} />;
}

const control = () => screen.getByRole("adjustable", { name: "Day score" });
const spoken = () => control().props.accessibilityValue.text;

beforeEach(() => jest.clearAllMocks());

test("a drag gives the exact integer, with one tick for each value", () => {
  render(<Picker />);
  expect(spoken()).toBe("Not set");
  for (const value of [6, 6.9999995, 7.0000005])
    fireEvent(screen.UNSAFE_getByType(Slider), "valueChange", value);
  expect(spoken()).toBe("7 out of 10, Good");
  expect(tick).toHaveBeenCalledTimes(2);
});

test("touching the resting thumb chooses its score", () => {
  render(<Picker />);
  fireEvent(screen.UNSAFE_getByType(Slider), "slidingComplete", 5);
  expect(spoken()).toBe("5 out of 10, So-so");
});

test("a screen reader steps it, and stops at the end", () => {
  render(<Picker />);
  for (let swipe = 0; swipe < 8; swipe++) {
    fireEvent(control(), "accessibilityAction", { nativeEvent: { actionName: "increment" } });
  }
  expect(spoken()).toBe("10 out of 10, One of the best");
});
