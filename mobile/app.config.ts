import type { ExpoConfig } from "expo/config";

const config: ExpoConfig = {
  name: "Habit Coach",
  slug: "habit-coach",
  scheme: "habitcoach",
  version: "0.1.0",
  orientation: "portrait",
  userInterfaceStyle: "dark",
  web: { output: "single", bundler: "metro" },
  plugins: ["expo-router"],
};

export default config;
