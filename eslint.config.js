import { defineConfig, globalIgnores } from "eslint/config";
import expoConfig from "eslint-config-expo/flat.js";
import i18next from "eslint-plugin-i18next";
import typescript from "typescript-eslint";

const TEST_FILES = ["**/*.test.{ts,tsx}", "tests/**"];

// Node has these built-ins and Hermes may not, so the tests cannot catch their use.
const NODE_ONLY_PROPERTIES = [
  ...["toSorted", "union", "intersection", "difference", "isSubsetOf", "toArray"].map((property) => ({
    property,
    allowObjects: ["z"],
  })),
  ...["Object", "Map"].map((object) => ({ object, property: "groupBy" })),
  ...["fromAsync", "withResolvers"].map((property) => ({ property })),
  { object: "Intl", allowProperties: ["Collator", "DateTimeFormat", "NumberFormat"] },
].map((restriction) => ({ ...restriction, message: "Hermes may lack this built-in." }));

export default defineConfig(
  globalIgnores(["**/dist/", "**/.expo/", "apps/mobile/{android,ios}/"]),
  expoConfig,
  {
    rules: {
      curly: "error",
      eqeqeq: "error",
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", ["parent", "sibling", "index"]],
          "newlines-between": "always",
          alphabetize: { order: "asc", caseInsensitive: true },
          pathGroups: [{ pattern: "@ottempera/*", group: "external" }],
        },
      ],
      // The type checker and the test runners already resolve every import, and these rules parse each dependency again.
      "import/namespace": "off",
      "import/default": "off",
      "import/export": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    extends: [typescript.configs.strict],
    rules: { "@typescript-eslint/no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }] },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: [...TEST_FILES, "*.config.ts"],
    languageOptions: {
      parserOptions: { project: ["apps/server/tsconfig.json", "apps/mobile/tsconfig.json", "tsconfig.tooling.json"] },
    },
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-floating-promises": ["error", { checkThenables: false }],
    },
  },
  {
    // Drizzle infers the table types from the column builders in this file.
    files: ["apps/mobile/src/database/schema/cache.ts"],
    rules: { "@typescript-eslint/explicit-function-return-type": "off" },
  },
  {
    files: ["apps/mobile/src/**", "packages/domain/src/**"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-properties": ["error", ...NODE_ONLY_PROPERTIES],
      "no-restricted-globals": [
        "error",
        { name: "Buffer", message: "Hermes has no Buffer; use Uint8Array." },
        { name: "crypto", message: "Hermes has no global crypto; use SystemAdapter.generateId." },
      ],
    },
  },
  {
    files: ["apps/mobile/src/**/*.tsx"],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      "i18next/no-literal-string": ["error", { mode: "jsx-text-only" }],
      "no-restricted-syntax": [
        "error",
        {
          selector: "Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]",
          message: "Use a color token from theme/tokens.ts.",
        },
        {
          selector: "JSXAttribute[name.name=/^(label|title|hint|message|placeholder|aria-label)$/] > Literal",
          message: "Use a translated string.",
        },
      ],
    },
  },
);
