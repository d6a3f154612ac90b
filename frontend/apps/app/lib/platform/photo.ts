import { MAX_PHOTO_BYTES } from "@skilled-people/shared"
import * as ImagePicker from "expo-image-picker"
import { t } from "@/lib/i18n"

/** The picture as a `data:` address, or null if none was picked. Its errors are fit to show. */
export async function pickPhoto(): Promise<string | null> {
  // The system's picker hands over one photo without access to the library.
  const { assets } = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: "images",
    allowsEditing: true,
    aspect: [1, 1],
    quality: 0.8,
    // Phones encode this as JPEG, whatever the original was.
    base64: true,
  }).catch(() => {
    throw new Error(t("profileForm.photoUnavailable"))
  })
  if (!assets) return null

  const bytes = atob(assets[0]?.base64 ?? "")
  if (!bytes) throw new Error(t("profileForm.photoUnavailable"))
  if (bytes.length > MAX_PHOTO_BYTES) {
    throw new Error(
      t("profileForm.photoTooLarge", { count: MAX_PHOTO_BYTES / 2 ** 20 })
    )
  }
  return `data:image/jpeg;base64,${assets[0]?.base64}`
}
