// Draws the icon, splash image and favicon: a heart in a speech bubble.
import sharp from "sharp"

const BUBBLE =
  "M22 14h56a14 14 0 0 1 14 14v36a14 14 0 0 1-14 14H44L26 92V78h-4A14 14 0 0 1 8 64V28a14 14 0 0 1 14-14z"
const HEART =
  "M50 65C38 56 30 50 30 41a10.5 10.5 0 0 1 20-4.5A10.5 10.5 0 0 1 70 41c0 9-8 15-20 24z"

const IMAGES = [
  { name: "icon", size: 1024, scale: 0.62, corner: 0 },
  { name: "splash", size: 288, scale: 0.62, corner: 22 },
  { name: "favicon", size: 48, scale: 0.76, corner: 22 },
  // Android crops this one to its own shape, over its own ground.
  { name: "mark", size: 1024, scale: 0.44 },
]

for (const { name, size, scale, corner } of IMAGES) {
  const ground =
    corner === undefined
      ? ""
      : `<rect width="100" height="100" rx="${corner}" fill="#18181b"/>`
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="${size}" height="${size}">
    ${ground}
    <path d="${BUBBLE}${HEART}" fill="#fcd34d" fill-rule="evenodd"
      transform="translate(50 50) scale(${scale}) translate(-50 -51)"/>
  </svg>`
  await sharp(Buffer.from(svg))
    .png({ palette: true })
    .toFile(`assets/images/${name}.png`)
}
