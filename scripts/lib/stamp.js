import { createHash } from "node:crypto"
import fs from "node:fs"
import path from "node:path"
import { ROOT } from "./shell.js"

const NOT_SOURCE = /^(\.expo|node_modules|dist|android|ios)$|\.test\.tsx?$/
const ALWAYS = ["pnpm-lock.yaml", "packages/shared/src", "scripts/lib"]

/**
 * Builds `output` unless it was built from these very sources and options.
 * @param {{ output: string, sources: string[], options?: object }} target
 * @param {() => Promise<void>} build
 * @returns {Promise<void>}
 */
export async function buildIfStale({ output, sources, options = {} }, build) {
  const hash = createHash("sha256").update(JSON.stringify(options))
  for (const file of [...ALWAYS, ...sources].flatMap(listSourceFiles)) {
    hash.update(file).update(fs.readFileSync(path.join(ROOT, file)))
  }
  const stamp = hash.digest("hex")
  const stampFile = path.join(output, ".stamp")
  if (
    fs.existsSync(stampFile) &&
    fs.readFileSync(stampFile, "utf8") === stamp
  ) {
    return
  }

  await build()
  fs.writeFileSync(stampFile, stamp)
}

/**
 * @param {string} source a file or folder, from the root
 * @returns {string[]}
 */
function listSourceFiles(source) {
  if (fs.statSync(path.join(ROOT, source)).isFile()) return [source]
  return fs
    .readdirSync(path.join(ROOT, source))
    .filter(name => !NOT_SOURCE.test(name))
    .flatMap(name => listSourceFiles(path.join(source, name)))
}
