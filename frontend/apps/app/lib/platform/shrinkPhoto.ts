import { ImageManipulator, SaveFormat } from "expo-image-manipulator"
import type { ImagePickerAsset } from "expo-image-picker"

/** A copy `side` pixels wide, as a `data:` address. A phone's picker has already cut it square. */
export async function shrinkPhoto(
  { uri, mimeType }: ImagePickerAsset,
  side: number
): Promise<string> {
  // A JPEG would turn a clear background black.
  const format = mimeType === "image/png" ? SaveFormat.PNG : SaveFormat.JPEG
  const context = ImageManipulator.manipulate(uri)
  try {
    const image = await context.resize({ width: side }).renderAsync()
    const { base64 } = await image.saveAsync({
      format,
      compress: 0.9,
      base64: true,
    })
    image.release()
    return `data:image/${format};base64,${base64}`
  } finally {
    context.release()
  }
}
