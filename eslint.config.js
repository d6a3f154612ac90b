import expo from "eslint-config-expo/flat.js"
import { defineConfig, globalIgnores } from "eslint/config"
import typescript from "typescript-eslint"
import LAYERS from "./layers.js"

const TESTS = [
  "**/*.{test,spec}.{ts,tsx}",
  "**/test/**",
  "**/jest.setup.*",
  "e2e/**",
]

const BOUNDARIES = [
  { target: "frontend", from: "backend" },
  { target: "backend", from: "frontend" },
  { target: "packages", from: ["backend", "frontend"] },
].map(zone => ({
  ...zone,
  message: "The app and the API meet only in packages/shared.",
}))

export default defineConfig(
  globalIgnores([
    "**/dist/",
    "**/.expo/",
    ".data/",
    "frontend/apps/app/{android,ios}/",
    "playwright-report/",
    "test-results/",
  ]),
  expo,
  {
    settings: {
      "import/ignore": ["node_modules"],
      "import/resolver": {
        typescript: {
          project: ["frontend/apps/app/tsconfig.json"],
        },
      },
    },
    rules: {
      "no-console": "error",
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": [
        "error",
        {
          basePath: import.meta.dirname,
          zones: [...BOUNDARIES, ...LAYERS],
        },
      ],
      // TypeScript checks these, and knows about CommonJS defaults and platform twins.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      ...typescript.configs.strict.at(-1).rules,
      // Metro finds fonts and pictures through require().
      "@typescript-eslint/no-require-imports": [
        "error",
        { allow: ["\\.(png|ttf|woff2)$"] },
      ],
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
      "@typescript-eslint/explicit-function-return-type": [
        "error",
        { allowExpressions: true },
      ],
    },
  },
  {
    files: ["**/scripts/**"],
    languageOptions: { globals: { Buffer: "readonly" } },
  },
  {
    files: TESTS,
    rules: { "@typescript-eslint/explicit-function-return-type": "off" },
  }
)
