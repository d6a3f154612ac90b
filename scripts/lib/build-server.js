import fs from "node:fs"
import path from "node:path"
import { ROOT, say } from "./shell.js"
import { buildIfStale } from "./stamp.js"

export const SERVER_BUNDLE = path.join(ROOT, "backend/api/dist/cli.js")

/** @returns {Promise<void>} */
export function buildServer() {
  const output = path.dirname(SERVER_BUNDLE)
  return buildIfStale({ output, sources: ["backend/api/src"] }, async () => {
    say("Building the server.")
    // Imported late: it may have been installed a moment ago.
    const { build } = await import("esbuild")
    const { dependencies } = JSON.parse(
      fs.readFileSync(path.join(ROOT, "package.json"), "utf8")
    )
    await build({
      entryPoints: [
        "cli.ts",
        "db/embedded/thread-main.ts",
        "features/photos/shrink-main.ts",
      ].map(file => path.join(ROOT, "backend/api/src", file)),
      entryNames: "[name]",
      outdir: output,
      absWorkingDir: ROOT,
      bundle: true,
      platform: "node",
      target: "node20",
      format: "esm",
      // Node keeps the source in memory, at two bytes a character if any comment needs that.
      minifyWhitespace: true,
      lineLimit: 200,
      // The package's own dependencies: those with native or WebAssembly files.
      external: Object.keys(dependencies),
      // Bundled CommonJS libraries still require Node's built-in modules.
      banner: {
        js: `import { createRequire as createBundleRequire } from "node:module"
const require = createBundleRequire(import.meta.url);`,
      },
    })
  })
}
