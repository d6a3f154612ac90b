import { clsx } from "clsx"
import type { ReactElement } from "react"
import { Image, View } from "react-native"
import { Icon } from "@/components/base/Icon"
import { UserIcon } from "@/components/base/icons"
import { Words } from "@/components/base/Words"
import { API_ORIGIN } from "@/lib/platform/apiOrigin"
import { initials, type Someone } from "@/lib/users/names"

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
        <Words
          variant={large ? "title" : "tag"}
          numberOfLines={1}
          allowFontScaling={false}
          className={large ? "web:text-[24px]" : "web:text-[14px]"}
        >
          {letters}
        </Words>
      ) : (
        <Icon icon={UserIcon} tone="quiet-ink" size={large ? 28 : 18} />
      )}
      {person.photo_url !== null && (
        <Image
          source={{ uri: API_ORIGIN + person.photo_url }}
          className="absolute size-full"
        />
      )}
    </View>
  )
}
