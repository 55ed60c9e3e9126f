import { releaseProblems } from "./release";
import { buildNumberFrom, PLACEHOLDERS } from "./settings";

const READY = {
  APPLE_BUNDLE_ID: "app.habitcoach.phone",
  APPLE_TEAM_ID: "A1B2C3D4E5",
  PLAY_PACKAGE_NAME: "app.habitcoach.phone",
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: "12-ios.apps.googleusercontent.com",
  EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: "12-web.apps.googleusercontent.com",
  EXPO_PUBLIC_API_URL: "https://api.habitcoach.app",
  EXPO_PUBLIC_TERMS_URL: "https://habitcoach.app/terms",
  EXPO_PUBLIC_PRIVACY_URL: "https://habitcoach.app/privacy",
};

test("complete settings may be released", () => {
  expect(releaseProblems(READY)).toEqual([]);
});

test("every missing setting is named", () => {
  const named = releaseProblems({}).map((problem) => problem.split(" ")[0]);
  expect(named.sort()).toEqual(Object.keys(READY).sort());
});

test.each([
  ...Object.entries(PLACEHOLDERS),
  ["PLAY_PACKAGE_NAME", "com.example.other"],
  ["PLAY_PACKAGE_NAME", "app.habit-coach"],
  ["EXPO_PUBLIC_LOCAL_MODE", "1"],
  ["EXPO_PUBLIC_API_URL", "http://api.habitcoach.app"],
  ["EXPO_PUBLIC_API_URL", "https://"],
  ["EXPO_PUBLIC_API_URL", "https://localhost:8080"],
  ["EXPO_PUBLIC_TERMS_URL", "https://www.example.com/terms"],
])("%s=%s is refused by name", (name, value) => {
  expect(releaseProblems({ ...READY, [name]: value })).toEqual([expect.stringContaining(name)]);
});

test("one store's release does not need the other's ids", () => {
  const settings = { ...READY, APPLE_TEAM_ID: undefined };
  expect(releaseProblems(settings, "android")).toEqual([]);
  expect(releaseProblems(settings, "ios")).toEqual(["APPLE_TEAM_ID is not set."]);
});

test("a build number is a whole number", () => {
  expect(buildNumberFrom({})).toBe(1);
  expect(buildNumberFrom({ BUILD_NUMBER: "42" })).toBe(42);
  expect(() => buildNumberFrom({ BUILD_NUMBER: "1.2" })).toThrow("BUILD_NUMBER");
});
