import expo from "eslint-config-expo/flat.js";
import prettier from "eslint-config-prettier";
import { defineConfig, globalIgnores } from "eslint/config";

const TESTS = ["**/*.test.{ts,tsx}", "**/test/**"];

// These barrels would put a whole library into the first chunk.
const BARRELS = ["lucide-react-native", "date-fns", "validator"].map((name) => ({
  name,
  message: "Import by path.",
  allowTypeImports: true,
}));

function layer(files, forbidden, message, paths = BARRELS) {
  const patterns = [{ group: forbidden, message }];
  return {
    files,
    ignores: TESTS,
    rules: { "@typescript-eslint/no-restricted-imports": ["error", { paths, patterns }] },
  };
}

function forbidSyntax(files, selector, message) {
  return {
    files,
    ignores: TESTS,
    rules: { "no-restricted-syntax": ["error", { selector, message }] },
  };
}

export default defineConfig([
  globalIgnores(["**/dist", "**/.expo", "**/.cache", "mobile/ios", "mobile/android", "data"]),
  expo,
  prettier,
  {
    // The compiler checks these, far faster.
    rules: {
      "import/namespace": "off",
      "import/named": "off",
      "import/default": "off",
      "import/export": "off",
      "import/no-unresolved": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["{core,backend,mobile}/**/*.{ts,tsx}"],
    ignores: TESTS,
    rules: {
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "@typescript-eslint/no-explicit-any": "error",
    },
  },
  {
    files: ["{backend,e2e,bench,scripts}/**"],
    rules: {
      "expo/no-dynamic-env-var": "off",
      "expo/no-env-var-destructuring": "off",
      "react-hooks/rules-of-hooks": "off",
    },
  },
  layer(["core/src/**/*.ts"], ["node:*", "react*", "expo*", "@/*"], "core is pure."),
  layer(["mobile/app/**/*.tsx"], ["@/lib/*"], "A route only mounts a feature's screen."),
  layer(["mobile/features/**/*.{ts,tsx}"], ["@/app/*"], "Features do not import routes."),
  layer(
    ["mobile/{components,lib,constants}/**/*.{ts,tsx}"],
    ["@/app/*", "@/features/*"],
    "Shared parts do not import features.",
  ),
  layer(["backend/src/routers/**/*.ts"], ["**/db/*"], "Routers go through services.", []),
  layer(
    ["backend/src/{services,coach}/**/*.ts"],
    ["**/routers/*", "fastify"],
    "Only routers know HTTP.",
    [],
  ),
  layer(
    ["backend/src/db/**/*.ts"],
    ["**/routers/*", "**/services/*", "**/coach/*"],
    "The database layer imports nothing above it.",
    [],
  ),
  forbidSyntax(
    ["core/src/**/*.ts"],
    "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
    "core reads no clock.",
  ),
  forbidSyntax(
    ["mobile/{app,features,components}/**/*.{ts,tsx}"],
    "Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]",
    "Colours live in constants/theme.",
  ),
]);
