import {
  defineConfig,
  type TestProjectInlineConfiguration,
} from "vitest/config"

const API_TESTS = "backend/api/{src,test}/**/*.test.ts"
const OPERATIONS = "backend/api/test/operations"
const INSTALL = "backend/api/test/install"
const PROCESS_TESTS = [`${OPERATIONS}/**`, `${INSTALL}/**`]

function apiProject(
  name: string,
  setUps: string[],
  test: TestProjectInlineConfiguration["test"]
): TestProjectInlineConfiguration {
  return {
    test: {
      name,
      globalSetup: setUps.map(file => `backend/api/test/setup/${file}.ts`),
      setupFiles: "backend/api/test/setup/environment.ts",
      // Generous, so that a busy machine fails nothing.
      testTimeout: 120_000,
      hookTimeout: 120_000,
      ...test,
    },
  }
}

export default defineConfig({
  test: {
    projects: [
      { test: { name: "shared", include: ["packages/*/src/**/*.test.ts"] } },
      apiProject("embedded", ["build", "embedded"], {
        include: [API_TESTS],
        exclude: ["**/*.postgres.test.ts", ...PROCESS_TESTS],
      }),
      apiProject("postgres", ["build", "postgres"], {
        include: [API_TESTS],
        exclude: PROCESS_TESTS,
      }),
      apiProject("operations", ["build", "embedded"], {
        include: [`${OPERATIONS}/*.test.ts`],
        exclude: ["**/*.postgres.test.ts"],
      }),
      apiProject("operations-postgres", ["build", "postgres"], {
        include: [`${OPERATIONS}/*.test.ts`],
        exclude: ["**/*.embedded.test.ts"],
      }),
      apiProject("package", [], { include: [`${INSTALL}/tarball.test.ts`] }),
      apiProject("git-install", [], { include: [`${INSTALL}/git.test.ts`] }),
    ],
  },
})
