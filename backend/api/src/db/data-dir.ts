import { tryLock } from "fs-native-extensions"
import fs from "node:fs"
import path from "node:path"
import { OperatorError } from "../operator-error"
import { textField } from "./failure"

export class DataDirInUseError extends OperatorError {}

function createPrivateFolder(folder: string): void {
  try {
    fs.mkdirSync(folder, { recursive: true, mode: 0o700 })
    fs.chmodSync(folder, 0o700)
  } catch (error) {
    throw new OperatorError(
      `DATA_DIR must be a folder that this user owns or can create: ${textField(error, "message")}`
    )
  }
}

/** Takes the folder for this process. The system lets go of it after a crash too. */
export function lockDataDir(dataDir: string): { release: () => void } {
  createPrivateFolder(dataDir)
  const descriptor = fs.openSync(path.join(dataDir, "lock"), "a", 0o600)
  if (!tryLock(descriptor)) {
    fs.closeSync(descriptor)
    throw new DataDirInUseError(
      `Another process is using DATA_DIR (${path.resolve(dataDir)}). Stop it, or set DATABASE_URL to run several servers.`
    )
  }
  return { release: () => fs.closeSync(descriptor) }
}
