// Cuts Inter down to Latin for the web. Phones bundle the whole font.
import { copyFile, readFile, writeFile } from "node:fs/promises"
import { createRequire } from "node:module"
import subsetFont from "subset-font"

const { resolve } = createRequire(import.meta.url)

const RANGES = [
  [0x20, 0x17f],
  [0x218, 0x21b],
  [0x2010, 0x2026],
  [0x202f, 0x202f],
  [0x20ac, 0x20ac],
]
const characters = RANGES.flatMap(([first, last]) =>
  Array.from({ length: last - first + 1 }, (_, index) =>
    String.fromCodePoint(first + index)
  )
).join("")

for (const weight of ["400Regular", "500Medium", "600SemiBold"]) {
  const whole = await readFile(
    resolve(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`)
  )
  await writeFile(
    `assets/fonts/Inter-${weight.slice(3)}.woff2`,
    await subsetFont(whole, characters, {
      targetFormat: "woff2",
      noLayoutClosure: true,
    })
  )
}

await copyFile(
  resolve("@expo-google-fonts/inter/LICENSE_FONT"),
  "public/Inter-LICENSE.txt"
)
