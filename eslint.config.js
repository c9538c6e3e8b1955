const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const importSort = require("eslint-plugin-simple-import-sort");

module.exports = defineConfig([
  globalIgnores([
    "**/.expo",
    "**/dist",
    "server",
    "src/api/generated",
    "src/database/migrations",
    "expo-env.d.ts",
  ]),
  expoConfig,
  {
    plugins: { "simple-import-sort": importSort },
    rules: {
      "simple-import-sort/imports": "error",
      // The type checker reports these, without parsing every dependency again.
      "import/export": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": "off",
    },
  },
  {
    files: ["**/*.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    files: ["index.tsx", "src/**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            { group: ["@/dev/*", "@/test/*"], message: "src/ must build without dev/ and test/." },
            { group: ["../*"], message: "Import through the @/ alias." },
          ],
        },
      ],
    },
  },
  {
    // Playwright fixtures receive a function named `use`, which is not React's.
    files: ["test/e2e/**", "test/screenshots/**"],
    rules: { "react-hooks/rules-of-hooks": "off" },
  },
]);
