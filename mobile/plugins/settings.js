/** Ids that let the app build with no settings. A release refuses them. */
const PLACEHOLDERS = {
  APPLE_BUNDLE_ID: "com.example.habitcoach",
  APPLE_TEAM_ID: "XXXXXXXXXX",
  PLAY_PACKAGE_NAME: "com.example.habitcoach",
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: "placeholder.apps.googleusercontent.com",
  EXPO_PUBLIC_PRIVACY_URL: "https://example.com/privacy",
};

/** @typedef {Record<string, string | undefined>} Env */

/** @type {(env: Env, name: keyof typeof PLACEHOLDERS) => string} */
const idFrom = (env, name) => env[name] || PLACEHOLDERS[name];

/** @type {(env: Env) => number} */
function buildNumberFrom({ BUILD_NUMBER }) {
  if (!BUILD_NUMBER) return 1;
  if (/^[1-9]\d{0,8}$/.test(BUILD_NUMBER)) return Number(BUILD_NUMBER);
  throw new Error(`BUILD_NUMBER must be a whole number from 1, not "${BUILD_NUMBER}".`);
}

module.exports = { PLACEHOLDERS, idFrom, buildNumberFrom };
