/**
 * A backup is gzipped lines of JSON: a header, batches of rows, and the SHA-256 of
 * the lines before it.
 */
import { createHash } from "node:crypto"
import { createReadStream, createWriteStream } from "node:fs"
import { rename, rm } from "node:fs/promises"
import path from "node:path"
import { pipeline } from "node:stream/promises"
import { createGunzip, createGzip } from "node:zlib"
import * as z from "zod"
import type { Batch } from "./bulk-load"
import { textField } from "../db/failure"
import { syncToDisk } from "../db/sync-to-disk"
import { OperatorError } from "../operator-error"

const FORMAT = "skilled-people backup 1"

const headerSchema = z.object({
  format: z.literal(FORMAT),
  schema_version: z.int().positive(),
})

/** The file appears whole or not at all. */
export async function writeBackupFile(
  file: string,
  schemaVersion: number,
  batches: AsyncIterable<Batch>
): Promise<void> {
  async function* lines(): AsyncGenerator<string> {
    const header = toLine({ format: FORMAT, schema_version: schemaVersion })
    const hash = createHash("sha256").update(header)
    yield header
    for await (const batch of batches) {
      const line = toLine(batch)
      hash.update(line)
      yield line
    }
    yield toLine({ sha256: hash.digest("hex") })
  }

  const draft = `${file}.${process.pid}.partial`
  try {
    await pipeline(
      lines,
      createGzip(),
      createWriteStream(draft, { mode: 0o600 })
    )
    syncToDisk(draft)
    await rename(draft, file)
    syncToDisk(path.dirname(file))
  } finally {
    await rm(draft, { force: true })
  }
}

/** Reads the whole file, and gives its schema version only if it is intact. */
export async function verifyBackupFile(file: string): Promise<number> {
  const hash = createHash("sha256")
  let header: z.infer<typeof headerSchema> | undefined
  let last = ""
  try {
    for await (const line of readLines(file)) {
      header ??= headerSchema.parse(JSON.parse(line))
      hash.update(last)
      last = `${line}\n`
    }
  } catch (error) {
    // The system's own words say more about a missing or unreadable file.
    if (textField(error, "syscall")) throw error
  }

  if (!header || last !== toLine({ sha256: hash.digest("hex") })) {
    throw new OperatorError(
      `${file} is damaged, or is not a backup. Nothing was changed.`
    )
  }
  return header.schema_version
}

export async function* readBatches(file: string): AsyncGenerator<Batch> {
  for await (const line of readLines(file)) {
    const entry: Batch | object = JSON.parse(line)
    if ("rows" in entry) yield entry
  }
}

async function* readLines(file: string): AsyncGenerator<string> {
  const input = createGunzip()
  // A failure destroys `input`, which ends the loop below with that error.
  pipeline(createReadStream(file), input).catch(() => {})
  let pieces: string[] = []
  // Not readline: it reads ahead by a thousand lines, and each of ours is a whole batch.
  for await (const chunk of input.setEncoding("utf8")) {
    const [ending, ...starts] = String(chunk).split("\n")
    pieces.push(ending ?? "")
    for (const start of starts) {
      yield pieces.join("")
      pieces = [start]
    }
  }
}

function toLine(entry: object): string {
  return `${JSON.stringify(entry)}\n`
}
