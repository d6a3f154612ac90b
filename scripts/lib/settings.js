import fs from "node:fs"
import path from "node:path"
import { parseEnv } from "node:util"
import { ROOT } from "./shell.js"

/**
 * From the environment or the root `.env`, as the server reads it.
 * @param {string} name
 * @returns {string | undefined}
 */
export function readSetting(name) {
  const file = path.join(ROOT, ".env")
  const text = fs.existsSync(file) ? fs.readFileSync(file, "utf8") : ""
  return { ...parseEnv(text), ...process.env }[name] || undefined
}
