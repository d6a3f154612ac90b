// Stands in for expo-image-manipulator. A picture's `uri` is its base64.
import sharp from "sharp"

export const SaveFormat = { JPEG: "jpeg", PNG: "png" }

export const ImageManipulator = {
  manipulate(uri: string) {
    const picture = sharp(Buffer.from(uri, "base64"))
    const saveAsync = async ({ format }: { format: "jpeg" | "png" }) => ({
      base64: (await picture.toFormat(format).toBuffer()).toString("base64"),
    })
    return {
      resize(size: { width: number }) {
        picture.resize(size)
        return this
      },
      renderAsync: async () => ({ saveAsync, release() {} }),
      release() {},
    }
  },
}
