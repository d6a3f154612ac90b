import type { ImagePickerAsset } from "expo-image-picker"

/**
 * The middle square as a `data:` address. In a browser, expo-image-manipulator
 * would copy the full picture several times and resample it in JavaScript.
 */
export async function shrinkPhoto(
  { uri }: ImagePickerAsset,
  side: number
): Promise<string> {
  const image = new Image()
  await new Promise((onload, onerror) =>
    Object.assign(image, { onload, onerror, src: uri })
  )

  const canvas = document.createElement("canvas")
  canvas.width = canvas.height = side
  const context = canvas.getContext("2d")
  if (!context) throw new Error("This browser gives no canvas.")

  // A JPEG would turn a clear background black.
  context.fillStyle = "white"
  context.fillRect(0, 0, side, side)

  const scale = side / Math.min(image.width, image.height)
  const width = image.width * scale
  const height = image.height * scale
  context.imageSmoothingQuality = "high"
  context.drawImage(
    image,
    (side - width) / 2,
    (side - height) / 2,
    width,
    height
  )
  return canvas.toDataURL("image/jpeg", 0.9)
}
