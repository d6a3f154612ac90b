import { APP_DIR, EXPO_ENV } from "./build-app.js"

/**
 * @typedef {object} Suite
 * @property {string} name
 * @property {string[]} command
 * @property {string} [cwd]
 * @property {NodeJS.ProcessEnv} [env]
 * @property {("Chromium" | "PostgreSQL" | "PgBouncer")[]} [needs]
 */

const TYPED_PROJECTS = {
  shared: "packages/shared",
  api: "backend/api",
  app: "frontend/apps/app",
  scripts: "scripts",
  bench: "bench",
}

/**
 * Quickest first. A test runner writes its counts to `report`, as JSON.
 * @param {string} report
 * @returns {Suite[]}
 */
export function listSuites(report) {
  /** @type {(...projects: string[]) => string[]} */
  const vitest = (...projects) => [
    ...["vitest", "run", "--reporter=default", "--reporter=json"],
    `--outputFile.json=${report}`,
    ...projects.map(project => `--project=${project}`),
  ]

  return [
    { name: "format", command: ["prettier", "--check", "."] },
    { name: "lint", command: ["eslint", "--max-warnings=0", "."] },
    ...Object.entries(TYPED_PROJECTS).map(([name, project]) => ({
      name: `types:${name}`,
      command: ["tsc", "--project", project],
    })),
    { name: "unused", command: ["knip"], env: EXPO_ENV },
    { name: "api:embedded", command: vitest("shared", "embedded") },
    {
      name: "api:postgres",
      command: vitest("postgres"),
      needs: ["PostgreSQL"],
    },
    {
      name: "app",
      command: ["npm", "test", "--", "--json", `--outputFile=${report}`],
      cwd: APP_DIR,
      env: EXPO_ENV,
    },
    { name: "size:web", command: ["node", "scripts/check-size.js", "web"] },
    {
      name: "size:native",
      command: ["node", "scripts/check-size.js", "native"],
    },
    { name: "operations:embedded", command: vitest("operations") },
    {
      name: "operations:postgres",
      command: vitest("operations-postgres"),
      needs: ["PostgreSQL", "PgBouncer"],
    },
    { name: "package", command: vitest("package") },
    {
      name: "e2e",
      command: ["npm", "run", "e2e", "--", "--reporter=list,json"],
      env: { PLAYWRIGHT_JSON_OUTPUT_NAME: report },
      needs: ["Chromium"],
    },
    {
      name: "bench",
      command: ["npm", "run", "bench", "--", "--tiny"],
      needs: ["PostgreSQL", "Chromium"],
    },
  ]
}
