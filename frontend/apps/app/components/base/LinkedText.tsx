import type { ComponentProps, ReactElement } from "react"
import { Linking } from "react-native"
import { showToast } from "@/lib/feedback/toast"
import { t } from "@/lib/i18n"
import { splitLinks } from "@/lib/links/splitLinks"
import { AppText } from "./AppText"

type LinkedTextProps = Pick<
  ComponentProps<typeof AppText>,
  "variant" | "tone" | "className" | "numberOfLines" | "selectable"
> & {
  text: string
}

/**
 * Someone's own words, with web and phone links made tappable.
 * Turn `selectable` off in a card: on Android it would take the card's taps.
 */
export function LinkedText({ text, ...props }: LinkedTextProps): ReactElement {
  return (
    <AppText selectable {...props}>
      {splitLinks(text).map(({ text: piece, url }, index) =>
        url ? (
          <AppText
            key={index}
            role="link"
            variant={props.variant}
            tone={props.tone}
            className="underline"
            // The address makes it a real link in a browser.
            {...{ href: url }}
            onPress={event => {
              event?.preventDefault()
              Linking.openURL(url).catch(() => showToast(t("chat.deadLink")))
            }}
          >
            {piece}
          </AppText>
        ) : (
          piece
        )
      )}
    </AppText>
  )
}
