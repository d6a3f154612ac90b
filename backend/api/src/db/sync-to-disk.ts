import fs from "node:fs"

export function syncToDisk(fileOrFolder: string): void {
  const descriptor = fs.openSync(fileOrFolder, "r")
  try {
    fs.fsyncSync(descriptor)
  } finally {
    fs.closeSync(descriptor)
  }
}
