/** A program of its own: a picture on standard input, and a small JPEG or a refusal out. */
import { buffer } from "node:stream/consumers"
import sharp, { type Metadata } from "sharp"
import type { PhotoRefusal } from "./shrink"

const MAX_PIXELS = 50_000_000
const MAX_HELD_BYTES = 150_000_000
// About what libvips keeps of a large picture while it shrinks it.
const ROWS_PER_STRIP = 1400
const SIDE = 256

/** Re-encoding drops the metadata, the place it was taken included. */
async function reencode(upload: Buffer): Promise<Buffer | PhotoRefusal> {
  // Some Samsung cameras write a header that draws a harmless warning.
  const picture = sharp(upload, { limitInputPixels: false, failOn: "error" })
  const metadata = await picture.metadata()
  if (metadata.width * metadata.height > MAX_PIXELS) return "pixels"
  if (bytesHeld(metadata) > MAX_HELD_BYTES) return "memory"
  return picture
    .rotate()
    .resize(SIDE, SIDE)
    .flatten({ background: "white" })
    .jpeg()
    .toBuffer()
}

function bytesHeld({
  width,
  height,
  channels,
  format,
  depth,
  isProgressive,
}: Metadata): number {
  if (format === "webp") return width * height * 4
  const bytesPerSample = format === "jpeg" || depth === "ushort" ? 2 : 1
  const rows = isProgressive ? height : Math.min(height, ROWS_PER_STRIP)
  return width * rows * channels * bytesPerSample
}

// Other formats, SVG above all, never reach a decoder.
sharp.block({ operation: ["VipsForeignLoad"] })
sharp.unblock({
  operation: [
    "VipsForeignLoadJpegBuffer",
    "VipsForeignLoadPngBuffer",
    "VipsForeignLoadWebpBuffer",
  ],
})

const upload = await buffer(process.stdin)
const result = await reencode(upload).catch((): PhotoRefusal => "unreadable")
process.stdout.write(result)
process.exitCode = typeof result === "string" ? 1 : 0
