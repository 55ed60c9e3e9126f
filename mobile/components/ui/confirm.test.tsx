import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Modal, TextInput } from "react-native";

import { confirm, ConfirmHost } from "./confirm";
import { Sheet } from "./Sheet";

jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

function ask() {
  let answer;
  act(() => void (answer = confirm({ title: "Delete it?", body: "For good.", action: "Delete" })));
  return answer;
}

test("with no sheet open, a question has a modal of its own", async () => {
  render(<ConfirmHost />);
  const answer = ask();
  fireEvent.press(screen.getByText("Delete"));
  expect([await answer, screen.UNSAFE_queryByType(Modal)]).toEqual([true, null]);
});

test("an open sheet asks in its own modal, and Back returns to what was typed", async () => {
  const onClose = jest.fn();
  render(
    <>
      <Sheet title="Note" onClose={onClose}>
        <TextInput aria-label="Text" />
      </Sheet>
      <ConfirmHost />
    </>,
  );
  const [modal, field] = [screen.UNSAFE_getByType(Modal), screen.getByLabelText("Text")];
  const answer = ask();
  expect(screen.UNSAFE_getByType(Modal)).toBe(modal);
  expect(screen.getByText("For good.")).toBeVisible();
  expect(screen.queryByLabelText("Text")).toBeNull();

  fireEvent(modal, "requestClose");
  expect(await answer).toBe(false);
  expect(screen.getByLabelText("Text")).toBe(field);
  expect(onClose).not.toHaveBeenCalled();
});

test("a question left open when a session ends is declined, not put to the next account", async () => {
  render(<ConfirmHost />);
  const answer = ask();
  screen.unmount();

  render(<ConfirmHost />);
  expect(screen.queryByText("For good.")).toBeNull();
  expect(await answer).toBe(false);
});
