import { clsx } from "clsx"
import type { ReactElement } from "react"
import { Image, View } from "react-native"
import { AppText } from "@/components/base/AppText"
import { Icon } from "@/components/base/Icon"
import { UserIcon } from "@/components/base/icons"
import { API_ORIGIN } from "@/lib/platform/apiOrigin"
import { initials, type Someone } from "@/lib/users/names"

/** A photo that is not saved yet is its own address. */
function photoAddress(url: string): string {
  return url.startsWith("data:") ? url : API_ORIGIN + url
}

type AvatarProps = { person: Someone; large?: boolean }

export function Avatar({ person, large }: AvatarProps): ReactElement {
  const letters = initials(person.name ?? "")
  return (
    <View
      aria-hidden
      className={clsx(
        "items-center justify-center overflow-hidden rounded-full bg-quiet",
        large ? "size-18" : "size-10"
      )}
    >
      {letters ? (
        <AppText
          variant={large ? "title" : "tag"}
          numberOfLines={1}
          allowFontScaling={false}
          className={large ? "web:text-[24px]" : "web:text-[14px]"}
        >
          {letters}
        </AppText>
      ) : (
        <Icon icon={UserIcon} tone="quiet-ink" size={large ? 28 : 18} />
      )}
      {person.photo_url !== null && (
        <Image
          source={{ uri: photoAddress(person.photo_url) }}
          className="absolute size-full"
        />
      )}
    </View>
  )
}
