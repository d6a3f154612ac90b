import { existsSync } from "node:fs"
import type { Batch } from "./bulk-load"
import { listTables, quoteName } from "../db/catalog"
import type { Driver, ScriptConnection } from "../db/driver"
import { readSchemaVersion } from "../db/migrate"
import { OperatorError } from "../operator-error"
import { writeBackupFile } from "./backup-file"

// Small, because a row may hold a photo.
const ROWS_PER_BATCH = 500

/** Writes the database as it was at one instant. Returns how many rows that is. */
export async function backUp(
  db: Driver,
  file: string,
  interrupt?: AbortSignal
): Promise<number> {
  if (existsSync(file)) {
    throw new OperatorError(`${file} exists already. Choose another name.`)
  }

  let count = 0
  async function* readEveryTable(tx: ScriptConnection): AsyncGenerator<Batch> {
    for (const { name, columns } of await listTables(tx)) {
      await tx.runScript(
        `declare source no scroll cursor for select row_to_json(stored)
         from (select ${columns.map(quoteName).join(", ")} from ${quoteName(name)}) stored`
      )
      for (let rows; (rows = await fetchRows(tx)).length > 0;) {
        count += rows.length
        yield { table: name, rows }
      }
      await tx.runScript("close source")
    }
  }

  await db.longTransaction(async tx => {
    await tx.runScript(
      "set transaction isolation level repeatable read, read only"
    )
    const schemaVersion = await readSchemaVersion(tx)
    if (schemaVersion === 0) {
      throw new OperatorError(
        "There is nothing to back up: no server has used this database. Check DATABASE_URL and DATA_DIR."
      )
    }
    await writeBackupFile(file, schemaVersion, readEveryTable(tx))
  }, interrupt)
  return count
}

async function fetchRows(tx: ScriptConnection): Promise<object[]> {
  const [result] = await tx.runScript(`fetch ${ROWS_PER_BATCH} from source`)
  return result?.rows.map(([json]) => JSON.parse(String(json))) ?? []
}
