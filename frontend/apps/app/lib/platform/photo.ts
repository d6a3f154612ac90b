import * as ImagePicker from "expo-image-picker"
import { t } from "@/lib/i18n"
import { shrinkPhoto } from "./shrinkPhoto"

/** In pixels: twice what the server keeps. */
const SIDE = 512

/** A small copy as a `data:` address, or null if no picture was picked. Its errors are fit to show. */
export async function pickPhoto(): Promise<string | null> {
  try {
    // The system's picker hands over one photo without access to the library.
    const { assets } = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: "images",
      allowsEditing: true,
      aspect: [1, 1],
    })
    return assets?.[0] ? await shrinkPhoto(assets[0], SIDE) : null
  } catch {
    throw new Error(t("profileForm.photoUnavailable"))
  }
}
