import * as Location from "expo-location"
import { t } from "@/lib/i18n"

async function askGeocoder(): Promise<string> {
  const { granted } = await Location.requestForegroundPermissionsAsync()
  if (!granted) throw new Error(t("profileForm.locationDenied"))

  const [place] = await Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.Low,
  })
    .then(({ coords }) => Location.reverseGeocodeAsync(coords))
    .catch(() => [])
  const city = place?.city ?? place?.subregion
  if (!city) throw new Error(t("profileForm.locationUnknown"))
  return city
}

/** Null where the platform has no geocoder. Its errors are fit to show. */
export const findCity: (() => Promise<string>) | null = askGeocoder
