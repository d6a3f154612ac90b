import fs from "node:fs"
import path from "node:path"
import { brotliCompressSync, gzipSync } from "node:zlib"
import { readSetting } from "./settings.js"
import { ROOT, run, say } from "./shell.js"
import { buildIfStale } from "./stamp.js"

const APP = "frontend/apps/app"
const COMPRESSIBLE = /\.(html|js|css|json|svg|ttf|otf|ico)$/

export const APP_DIR = path.join(ROOT, APP)
export const EXPO_ENV = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" }

/**
 * @param {"web" | "native"} target
 * @returns {Promise<void>}
 */
export function buildApp(target) {
  const output = path.join(APP_DIR, "dist", target)
  const options = { EXPO_PUBLIC_API_URL: readSetting("EXPO_PUBLIC_API_URL") }

  return buildIfStale({ output, sources: [APP], options }, async () => {
    say(`Building the ${target} app. The first build takes a minute or two.`)
    const built = run(["npm", "run", "--silent", `build:${target}`], {
      cwd: APP_DIR,
      env: { ...EXPO_ENV, ...options },
    })
    if (!built) throw new Error(`The ${target} app did not build.`)
    if (target === "web") listFiles(output).forEach(precompress)
  })
}

/**
 * @param {string} folder
 * @returns {string[]}
 */
export function listFiles(folder) {
  return fs
    .readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => path.join(entry.parentPath, entry.name))
}

/**
 * @param {string} file
 * @returns {void}
 */
function precompress(file) {
  if (!COMPRESSIBLE.test(file)) return
  const content = fs.readFileSync(file)
  fs.writeFileSync(`${file}.br`, brotliCompressSync(content))
  fs.writeFileSync(`${file}.gz`, gzipSync(content, { level: 9 }))
}
