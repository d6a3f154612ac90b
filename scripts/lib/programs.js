import fs from "node:fs"
import path from "node:path"

const DEBIAN_POSTGRES = "/usr/lib/postgresql"
const PATH_FOLDERS = (process.env.PATH ?? "").split(path.delimiter)

/** @returns {string | undefined} */
export function findChromium() {
  const candidates = ["chromium", "chromium-browser", "google-chrome"].flatMap(
    name => PATH_FOLDERS.map(folder => path.join(folder, name))
  )
  return process.env.CHROMIUM_PATH || candidates.find(fs.existsSync)
}

/**
 * The folder that holds `initdb` and `pg_ctl`. Debian keeps them off the PATH.
 * @returns {string | undefined}
 */
export function findPostgresFolder() {
  const versions = fs.existsSync(DEBIAN_POSTGRES)
    ? fs.readdirSync(DEBIAN_POSTGRES).sort().reverse()
    : []
  return [
    ...PATH_FOLDERS,
    ...versions.map(version => path.join(DEBIAN_POSTGRES, version, "bin")),
  ].find(folder => fs.existsSync(path.join(folder, "initdb")))
}

/** @returns {string | undefined} */
export function findPgBouncer() {
  return [...PATH_FOLDERS, "/usr/sbin"]
    .map(folder => path.join(folder, "pgbouncer"))
    .find(fs.existsSync)
}
