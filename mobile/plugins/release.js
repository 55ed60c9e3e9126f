const { PLACEHOLDERS } = require("./settings");

/** @typedef {"ios" | "android"} Platform */
/** @typedef {(value: string) => string | null} Rule */

// Names that are reserved for examples, or that only reach the developer's own machine.
const NOT_PUBLIC =
  /(^|\.)(example(\.(com|org|net))?|invalid|test|local|localhost)$|^127\.|^\[::1\]$/;

/** @type {(shape: RegExp, expected: string) => Rule} */
const id = (shape, expected) => (value) => {
  if (Object.values(PLACEHOLDERS).includes(value) || value.startsWith("com.example.")) {
    return "is a placeholder";
  }
  return shape.test(value) ? null : `must be ${expected}`;
};

/** @type {Rule} */
function address(value) {
  if (!value.startsWith("https://") || !URL.canParse(value)) return "must be an https:// address";
  return NOT_PUBLIC.test(new URL(value).hostname) ? "is a placeholder or a local address" : null;
}

const googleClient = id(/^\d+-\w+\.apps\.googleusercontent\.com$/, "a Google OAuth client id");

/** @type {[name: string, rule: Rule, only?: Platform][]} */
const REQUIRED = [
  ["APPLE_BUNDLE_ID", id(/^[a-z\d-]+(\.[a-z\d-]+)+$/i, "a reverse-domain id"), "ios"],
  ["APPLE_TEAM_ID", id(/^[A-Z\d]{10}$/, "ten capitals or digits"), "ios"],
  ["EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID", googleClient, "ios"],
  ["PLAY_PACKAGE_NAME", id(/^[a-z]\w*(\.[a-z]\w*)+$/i, "a reverse-domain id"), "android"],
  ["EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID", googleClient],
  ["EXPO_PUBLIC_API_URL", address],
  ["EXPO_PUBLIC_TERMS_URL", address],
  ["EXPO_PUBLIC_PRIVACY_URL", address],
];

/**
 * Why these settings must not go to a store, one sentence for each setting.
 * @type {(env: import("./settings").Env, platform?: Platform) => string[]}
 */
function releaseProblems(env, platform) {
  const problems = REQUIRED.flatMap(([name, rule, only]) => {
    if (platform && only && only !== platform) return [];
    const value = env[name];
    const problem = value ? rule(value) : "is not set";
    return problem ? [`${name} ${problem}.`] : [];
  });
  if (env.EXPO_PUBLIC_LOCAL_MODE === "1") {
    problems.push("EXPO_PUBLIC_LOCAL_MODE builds in local sign-in and pretend billing. Unset it.");
  }
  return problems;
}

/** @type {(env: import("./settings").Env, platform?: Platform) => void} */
function refuseUnready(env, platform) {
  const problems = releaseProblems(env, platform);
  if (problems.length === 0) return;
  throw new Error(["Not ready for release (see docs/phone.md):", ...problems].join("\n  "));
}

module.exports = { refuseUnready, releaseProblems };
