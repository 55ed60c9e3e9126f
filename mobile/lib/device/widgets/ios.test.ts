import { runInNewContext } from "node:vm";

import { widgetPlugins } from "@/plugins/widgets";

import { widgets } from "./index.ios";

jest.mock("@expo/ui/swift-ui", () => ({}));
jest.mock("@expo/ui/swift-ui/modifiers", () => ({}));
jest.mock("expo-widgets", () => {
  const held = {};
  const createWidget = (name, layout) => ({
    getTimeline: async () => held[name]?.entries ?? [],
    updateTimeline: (entries) => (held[name] = { layout, entries }),
  });
  return { held, createWidget };
});

const library = jest.requireMock("expo-widgets");
const { held } = library;
const habits = Array.from({ length: 8 }, (_, index) => ({
  name: `Run ${index}`,
  met: index === 0,
}));
const day = {
  day: "2027-03-01",
  streak: 12,
  reflected: false,
  progress: { complete: 1, scheduled: 8 },
  habits,
};

/** Runs a layout as the extension does: as a string, with nothing of the app in scope. */
function draw(
  name: string,
  props: object,
  widgetFamily = "systemSmall",
  widgetContentMargins?: object,
): string {
  const jsx = (type, props) => ({ type, props });
  const views = ["HStack", "Image", "Spacer", "Text", "VStack"];
  const modifiers = [
    "accessibilityLabel",
    "background",
    "containerBackground",
    "font",
    "foregroundStyle",
    "frame",
    "lineLimit",
    "padding",
    "widgetURL",
  ];
  const scope = {
    ...Object.fromEntries(views.map((view) => [view, view])),
    ...Object.fromEntries(modifiers.map((kind) => [kind, (value) => ({ [kind]: value })])),
    _jsx: jsx,
    _jsxs: jsx,
    _jsxDEV: jsx,
    _jsxFileName: "widget",
  };
  return JSON.stringify(
    runInNewContext(`(${held[name].layout})`, scope)(props, { widgetFamily, widgetContentMargins }),
  );
}

beforeEach(() =>
  widgets.show([day, { ...day, day: "2027-03-02", habits: [{ name: null, met: false }] }]),
);

test("each declared widget gets an entry at every 04:00, then one that asks for the app", () => {
  expect(Object.keys(held)).toEqual(widgetPlugins[0][1].widgets.map(({ name }) => name));
  const { entries } = held.Habits;
  expect(entries.map(({ date }) => date)).toEqual(
    [1, 2, 3].map((date) => new Date(2027, 2, date, 4)),
  );
  expect(entries[1].props.columns[0][0].name).toBe("Habit 1");
  expect(entries[2].props.note).toBe("Open Habit Coach");
  expect(JSON.stringify(entries)).not.toContain("null");
});

test("the medium widget ticks what is done and counts what does not fit", () => {
  const drawn = draw("Habits", held.Habits.entries[0].props);
  expect(drawn.match(/checkmark\.circle\.fill/g)).toHaveLength(1);
  expect(drawn.match(/"circle"/g)).toHaveLength(5);
  expect(drawn).toContain("+2 more");
});

test.each([
  ["Streak", "systemSmall"],
  ["Reflect", "accessoryCircular"],
  ["Reflect", "accessoryRectangular"],
  ["Reflect", "accessoryInline"],
])("%s as %s shows the streak, links to the reflection and names no habit", (name, family) => {
  const drawn = draw(name, held[name].entries[0].props, family);
  expect(drawn).toMatch(/"children":"12/);
  expect(drawn).toContain('{"widgetURL":"habitcoach://reflect"}');
  expect(drawn).not.toContain("Run");
});

test.each(["Streak", "Habits", "Reflect"])("%s draws a placeholder without props", (name) => {
  expect(draw(name, {})).toContain('"Image"');
});

test.each(["Streak", "Habits"])("%s has a dark ground on iOS 16 and on later ones", (name) => {
  const { props } = held[name].entries[0];
  expect(draw(name, props)).toContain(`{"background":"${props.colours.surface}"}`);
  const later = draw(name, props, "systemSmall", { top: 16 });
  expect(later).toContain(`{"containerBackground":"${props.colours.surface}"}`);
  expect(later).not.toContain('"padding"');
});

test("clearing leaves one entry, with nothing of the user's", async () => {
  await widgets.show([]);
  expect(held.Habits.entries).toMatchObject([{ props: { streak: "–", columns: [] } }]);
});

describe("at launch", () => {
  async function launch(): Promise<void> {
    jest.isolateModules(() => {
      jest.doMock("expo-widgets", () => library);
      jest.requireActual("./register.ios");
    });
    await new Promise((resolve) => setTimeout(resolve));
  }

  test("widgets that hold nothing ask for the app", async () => {
    Object.keys(held).forEach((name) => delete held[name]);
    await launch();
    expect(draw("Streak", held.Streak.entries[0].props)).toContain("Open Habit Coach");
    expect(Object.keys(held)).toHaveLength(3);
  });

  test("a timeline that they hold is kept", async () => {
    await launch();
    expect(held.Streak.entries[0].props.streak).toBe("12");
  });
});
