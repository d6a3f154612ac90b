// Records a backup and an embedded database of this release, for later ones to open.
import { execFileSync } from "node:child_process"
import fs from "node:fs"
import os from "node:os"
import path from "node:path"
import { brotliCompressSync, constants } from "node:zlib"
import manifest from "../../../../package.json"
import { backUp } from "../../src/operator/back-up"
import { openDatabase } from "../../src/db/open"
import { runSql } from "../../src/operator/sql-console"
import { SAMPLE_SQL } from "../sample-data"

const release = path.join(import.meta.dirname, manifest.version)
fs.rmSync(release, { recursive: true, force: true })
fs.mkdirSync(release)

const dataDir = fs.mkdtempSync(path.join(os.tmpdir(), "skilled-people-"))
const db = await openDatabase({ dataDir })
await runSql(db, SAMPLE_SQL)
await backUp(db, path.join(release, "backup.gz"))
await db.close()

const archive = execFileSync("tar", ["-c", "-C", dataDir, "database"], {
  maxBuffer: Infinity,
})
// The widest window, since the cluster holds three near-identical catalogs.
const params = { [constants.BROTLI_PARAM_LGWIN]: 24 }
fs.writeFileSync(
  path.join(release, "embedded.tar.br"),
  brotliCompressSync(archive, { params })
)
fs.rmSync(dataDir, { recursive: true })
process.stdout.write(`Recorded ${release}\n`)
