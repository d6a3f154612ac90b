import type { ReactElement } from "react"
import { Linking } from "react-native"
import { Button } from "@/components/base/Button"
import { t } from "@/lib/i18n"
import { APP_SCHEME } from "@/lib/links/appScheme"
import { IS_PHONE_BROWSER } from "@/lib/platform/browser"

type OpenInAppProps = { path: string }

/** Hands a link from a phone's browser over to the installed app. */
export function OpenInApp({ path }: OpenInAppProps): ReactElement | null {
  if (!IS_PHONE_BROWSER) return null
  return (
    <Button
      variant="filled"
      label={t("link.openInApp")}
      onPress={() => void Linking.openURL(APP_SCHEME + path)}
    />
  )
}
