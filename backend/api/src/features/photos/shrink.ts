import { Mutex } from "async-mutex"
import { execFile } from "node:child_process"
import { promisify } from "node:util"
import { ApiError } from "../../http/api-error"
import { PHOTO_SHRINKER } from "../../paths"

const REFUSALS = {
  pixels: ["too_large", "Choose a photo of at most 50 megapixels."],
  memory: [
    "too_large",
    "That picture is too large in this format. Choose a smaller copy.",
  ],
  unreadable: [
    "invalid",
    "That file is not a picture we can read. Choose a JPEG, PNG or WebP.",
  ],
} as const

export type PhotoRefusal = keyof typeof REFUSALS

const LONGEST_RUN_MS = 20_000
const shrinker = new Mutex()

/** A small upright JPEG. Photos take turns, smallest first. */
export function shrink(upload: Buffer): Promise<Buffer> {
  return shrinker.runExclusive(() => runShrinker(upload), -upload.length)
}

/** In this process, each decoding thread would keep its memory for good: 350 MB in all. */
async function runShrinker(upload: Buffer): Promise<Buffer> {
  const run = promisify(execFile)(process.execPath, [PHOTO_SHRINKER], {
    encoding: "buffer",
    timeout: LONGEST_RUN_MS,
  })
  // If it dies before it has read everything, `run` says why.
  run.child.stdin?.on("error", () => {}).end(upload)
  try {
    return (await run).stdout
  } catch (error) {
    const reason = String((error as { stdout?: Buffer }).stdout)
    if (!(reason in REFUSALS)) throw error
    const [code, message] = REFUSALS[reason as PhotoRefusal]
    throw new ApiError(code, message, { field: "photo" })
  }
}
