import type { ComponentProps, ReactElement } from "react"
import { Linking } from "react-native"
import { showToast } from "@/lib/feedback/toast"
import { splitLinks } from "@/lib/links/splitLinks"
import { t } from "@/lib/text"
import { Words } from "./Words"

type LinkedTextProps = Pick<
  ComponentProps<typeof Words>,
  "tone" | "className" | "numberOfLines"
> & {
  text: string
}

/** Someone's own words, with web and phone links made tappable. */
export function LinkedText({ text, ...props }: LinkedTextProps): ReactElement {
  return (
    <Words selectable {...props}>
      {splitLinks(text).map(({ text: piece, url }, index) =>
        url ? (
          <Words
            key={index}
            role="link"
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
          </Words>
        ) : (
          piece
        )
      )}
    </Words>
  )
}
