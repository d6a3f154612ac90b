import { bulkLoad } from "./bulk-load"
import type { Driver } from "../db/driver"
import { migrate, readSchemaVersion } from "../db/migrate"
import { OperatorError } from "../operator-error"
import { readBatches, verifyBackupFile } from "./backup-file"

/**
 * Loads the rows into the schema they came from, then upgrades them as a start would.
 * It is one transaction, so a refusal changes nothing. Returns how many rows it loaded.
 */
export async function restore(
  db: Driver,
  file: string,
  interrupt?: AbortSignal
): Promise<number> {
  const backupVersion = await verifyBackupFile(file)

  return db.longTransaction(async tx => {
    await migrate(tx, backupVersion)
    const databaseVersion = await readSchemaVersion(tx)
    if (databaseVersion !== backupVersion) {
      throw new OperatorError(
        databaseVersion < backupVersion
          ? "This backup was made by a newer release. Upgrade this program; nothing was changed."
          : "This backup was made by an older release, so it needs a new database that no server has started on. Nothing was changed."
      )
    }
    return bulkLoad(tx, readBatches(file))
  }, interrupt)
}
