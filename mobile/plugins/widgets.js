// The names are those that lib/device/widgets draws to.
const STREAK = { name: "Streak", title: "Streak", description: "Your reflection streak." };
const HABITS = {
  name: "Habits",
  title: "Today's habits",
  description: "What is done and what is left today.",
};
const REFLECT = { name: "Reflect", title: "Reflect", description: "Opens tonight's reflection." };

// An alarm turns the day over at 04:00. This only makes up for one that Android dropped.
const REFRESH_MS = 3 * 60 * 60 * 1000;

/** @typedef {{ name: string, title: string, description: string }} Widget */

/** @type {(widget: Widget, supportedFamilies: string[]) => object} */
const onIos = ({ name, title, description }, supportedFamilies) => ({
  name,
  displayName: title,
  description,
  supportedFamilies,
});

/** @type {(widget: Widget, cells: number) => object} */
const onAndroid = ({ name, title, description }, cells) => ({
  name,
  label: title,
  description,
  minWidth: `${cells * 70 - 30}dp`,
  minHeight: "110dp",
  targetCellWidth: cells,
  targetCellHeight: 2,
  resizeMode: "horizontal|vertical",
  updatePeriodMillis: REFRESH_MS,
});

/** @type {[string, { widgets: object[] }][]} */
const widgetPlugins = [
  [
    "expo-widgets",
    {
      widgets: [
        onIos(STREAK, ["systemSmall"]),
        onIos(HABITS, ["systemMedium"]),
        onIos(REFLECT, ["accessoryCircular", "accessoryRectangular", "accessoryInline"]),
      ],
    },
  ],
  ["react-native-android-widget", { widgets: [onAndroid(STREAK, 2), onAndroid(HABITS, 4)] }],
];

module.exports = { widgetPlugins };
